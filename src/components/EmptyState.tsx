import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown in place of the icon. */
  illustration?: ReactNode;
}

/** An empty or failed screen. Its children are the buttons that say what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} color="accent" />
        </View>
      )}
      <AppText
        variant="title"
        role="heading"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      <AppText color="foregroundMuted" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: 24,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  title: { marginTop: SPACING.small },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.small, marginTop: SPACING.gap },
}));
