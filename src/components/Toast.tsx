import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Touchable } from './Touchable';

const MESSAGE_MILLISECONDS = 3000;
const ACTION_MILLISECONDS = 8000;

interface ToastRequest {
  message: string;
  action?: { label: string; onPress(): void };
}

const CurrentToastContext = createContext<ToastRequest | null>(null);
const ShowToastContext = createContext<
  Dispatch<SetStateAction<ToastRequest | null>>
>(() => {});

export function useShowToast(): (toast: ToastRequest) => void {
  return useContext(ShowToastContext);
}

/** Holds the current toast, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastRequest | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_MILLISECONDS : MESSAGE_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast at the bottom of its parent. */
export function ToastOutlet({
  bottomInset,
}: {
  bottomInset: number;
}): ReactElement | null {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const setToast = useContext(ShowToastContext);
  const isFocused = useIsFocused();
  // An action such as Undo ends when a new screen opens, which may edit the same record.
  useEffect(
    () => setToast(current => (current?.action ? null : current)),
    [setToast],
  );
  if (toast === null || !isFocused) {
    return null;
  }
  const { message, action } = toast;
  return (
    <FadeIn style={[styles.toast, { bottom: bottomInset + SPACING.gap }]}>
      <AppText color="onSummary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        >
          <AppText variant="button" color="summaryAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </FadeIn>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
  },
  message: { paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
