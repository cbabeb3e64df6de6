import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Button } from '../Button';

export const INPUT_HEIGHT = 48;

export interface FieldProps {
  /** Omitted where a table heading labels the field. */
  label?: string;
  error?: string;
  /** Shown when there is no error. It does not block a save. */
  warning?: string | null;
  hint?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
  /** Adds a Clear button beside the box. */
  onClear?(): void;
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText variant="label" color="foregroundMuted">
      {label}
    </AppText>
  );
}

/** The label, the box and the message that every kind of field shares. */
export function Field({
  label,
  error,
  warning,
  hint,
  isFocused,
  onClear,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const problem = error ?? warning;
  const problemColor = error ? 'danger' : 'warning';
  const idleColor = isFocused ? 'accent' : 'outline';
  return (
    <View style={styles.field}>
      {label && <FieldLabel label={label} />}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            { borderColor: colors[problem ? problemColor : idleColor] },
          ]}
        >
          {children}
        </View>
        {onClear && (
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </View>
      {problem ? (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="detail"
          color={problemColor}
        >
          {problem}
        </AppText>
      ) : null}
      {!problem && hint && (
        <AppText variant="detail" color="foregroundMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  box: {
    flex: 1,
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    backgroundColor: colors.surfaceInset,
  },
}));
