import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { SPACING, type ColorName } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  trailing?: ReactNode;
}

/** A row that only shows information. */
export function InfoRow({
  title,
  detail,
  icon,
  color,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="foregroundMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

type ListRowProps = RowContentProps &
  Pick<TouchableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked'>;

/** A row that opens something or runs an action. */
export function ListRow({
  title,
  detail,
  icon,
  color,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      {...touchableProps}
    >
      <InfoRow
        title={title}
        detail={detail}
        icon={icon}
        color={color}
        trailing={
          trailing === undefined ? (
            <Icon name="chevron-right" color="foregroundMuted" />
          ) : (
            trailing
          )
        }
      />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function ChoiceIndicator({
  role,
  isChecked,
}: {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}): ReactElement {
  return (
    <Icon
      name={CHOICE_ICONS[role][isChecked ? 'on' : 'off']}
      size={24}
      color={isChecked ? 'accent' : 'foregroundMuted'}
    />
  );
}

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow({
  isChecked,
  ...props
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      aria-checked={isChecked}
      trailing={<ChoiceIndicator role={props.role} isChecked={isChecked} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
