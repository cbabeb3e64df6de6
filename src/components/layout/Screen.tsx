import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ToastOutlet } from '../Toast';

/** The bottom inset that the screen's scrolling content must clear. */
const ContentInsetContext = createContext(0);

/** Returns the padding of a screen's scroll view or list. */
export function useContentPadding(): ViewStyle {
  const bottomInset = useContext(ContentInsetContext);
  return {
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.page + bottomInset,
  };
}

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isForm?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  isForm,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        label={isForm ? 'Close' : 'Back'}
        icon={isForm ? 'close' : 'chevron-left'}
        onPress={closeScreen}
      />
      <AppText
        variant="heading"
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The content of the bottom action bar, which stays above the keyboard. */
  actions?: ReactNode;
}

export function Screen({
  header,
  actions,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInset = actions ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.body}>
        <ContentInsetContext value={contentInset}>
          {children}
        </ContentInsetContext>
        <ToastOutlet bottomInset={contentInset} />
      </View>
      {actions ? (
        <View style={[styles.actionBar, { paddingBottom: insets.bottom + 10 }]}>
          {actions}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  body: { flex: 1 },
  actionBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
