import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADII, SPACING } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const TONE_ICONS: Record<NoticeTone, IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone?: NoticeTone;
  title?: string;
  message: string;
}

/** A message in the flow of a screen. Its children are its link buttons. */
export function Notice({
  tone = 'info',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, getTint(theme, tone)]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        {title && <AppText variant="strong">{title}</AppText>}
        <AppText variant="detail">{message}</AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: SPACING.gap,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, paddingTop: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginBottom: -10,
  },
});
