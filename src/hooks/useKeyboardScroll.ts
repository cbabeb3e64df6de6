import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Room below the focused input for its message. */
const MARGIN_BELOW_INPUT = 40;

interface KeyboardScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Spread onto the scroll view. */
  scrollViewProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'scrollEventThrottle'
  >;
}

/** Scrolls the focused input into view when the keyboard shrinks the scroll view. */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible()) {
      return;
    }
    const scrollView = scrollViewRef.current;
    scrollView
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (__x, inputTop, __width, inputHeight) => {
            const hiddenHeight =
              inputTop +
              inputHeight +
              MARGIN_BELOW_INPUT -
              (viewTop + viewHeight);
            // An input that is taller than the view keeps its top edge visible.
            const distance = Math.min(hiddenHeight, inputTop - viewTop);
            if (distance > 0) {
              scrollView.scrollTo({ y: scrollOffset.current + distance });
            }
          },
        );
      });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollViewRef,
    scrollViewProps: {
      scrollEventThrottle: 32,
      onScroll: event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
      // Android resizes the view after keyboardDidShow, and iOS before it.
      onLayout: revealFocusedInput,
    },
  };
}
