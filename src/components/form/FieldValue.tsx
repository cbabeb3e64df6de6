import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface FieldValueProps {
  /** undefined shows the placeholder. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
}

/** The face of a field that opens a picker. An invisible control lies on top of it. */
export function FieldValue({
  text,
  placeholder,
  icon,
}: FieldValueProps): ReactElement {
  return (
    <View style={styles.face}>
      <AppText
        color={text ? 'foreground' : 'foregroundMuted'}
        style={styles.text}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="foregroundMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gap,
    paddingRight: 6,
    paddingVertical: SPACING.small,
  },
  text: { flex: 1 },
});
