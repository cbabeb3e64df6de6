import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADII, type ColorName } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  color = 'accent',
}: {
  icon: IconName;
  color?: ColorName;
}): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.tile, getTint(theme, color)]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
