import type { ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import { SPACING } from '../../theme/theme';
import { useContentPadding } from './Screen';

/** A screen's scrolling content, which keeps the focused input above the keyboard. */
export function ScreenScrollView(props: ScrollViewProps): ReactElement {
  const { scrollViewRef, scrollViewProps } = useKeyboardScroll();
  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The iOS number pad has no key that closes it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      contentContainerStyle={[styles.content, useContentPadding()]}
      {...scrollViewProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap },
});
