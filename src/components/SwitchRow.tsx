import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { InfoRow, type RowContentProps } from './ListRow';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <InfoRow
      {...content}
      trailing={
        <Switch
          accessibilityLabel={content.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
