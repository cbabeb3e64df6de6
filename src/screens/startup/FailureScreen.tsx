import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ErrorDescription } from '../../domain/errors';
import { SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';

interface FailureScreenProps extends ErrorDescription {
  actionLabel: string;
  onAction(): void;
}

/** Fills the app when the navigator cannot be shown. */
export function FailureScreen({
  title,
  detail,
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" title={title} message={detail}>
          <Button label={actionLabel} icon="refresh" onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.page },
}));
