import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  FlatList,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimate } from '../hooks/useMotion';
import type { SheetController } from '../hooks/useSheet';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';

/** Dragging the handle down by this many points closes the sheet. */
const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Set when the child is a SheetList, which scrolls by itself. */
  hasList?: boolean;
}

function SheetPanel({
  controller,
  title,
  accessory,
  footer,
  hasList,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const animate = useAnimate();
  const [panelHeight, setPanelHeight] = useState(windowHeight);
  const [hiddenFraction] = useState(() => new Animated.Value(1));
  const { phase, close, hide } = controller;

  useEffect(() => {
    if (phase === 'open') {
      animate(hiddenFraction, 0);
    } else if (phase === 'closing') {
      animate(hiddenFraction, 1, hide);
    }
  }, [animate, hiddenFraction, phase, hide]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(phase === 'open')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) =>
      hiddenFraction.setValue(Math.max(translationY, 0) / panelHeight),
    )
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? close() : animate(hiddenFraction, 0),
    );
  const translateY = hiddenFraction.interpolate({
    inputRange: [0, 1],
    outputRange: [0, panelHeight],
  });
  const scrimOpacity = hiddenFraction.interpolate({
    inputRange: [0, 1],
    outputRange: [1, 0],
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[styles.scrim, { opacity: scrimOpacity }]} />
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => close()}
        style={[styles.outside, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        onAccessibilityEscape={() => close()}
        style={[
          styles.panel,
          {
            paddingBottom: insets.bottom + SPACING.gap,
            transform: [{ translateY }],
          },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {accessory}
            </View>
          </View>
        </GestureDetector>
        {hasList ? (
          children
        ) : (
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

/** A bottom sheet. Its content mounts when it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { phase, close, finishClosing } = props.controller;

  // Only iOS reports, through onDismiss, when its modal has left the screen.
  useEffect(() => {
    if (phase === 'hidden' && Platform.OS !== 'ios') {
      finishClosing();
    }
  }, [phase, finishClosing]);

  if (phase === 'closed') {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      visible={phase !== 'hidden'}
      onRequestClose={() => close()}
      onDismiss={finishClosing}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

/** A virtualized list that is only as tall as its rows. */
export function SheetList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList contentContainerStyle={useStyles().list} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1 },
  outside: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.summary,
    borderTopRightRadius: RADII.summary,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  titleRow: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 4,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  list: { paddingHorizontal: SPACING.page },
  footer: { gap: 4, paddingHorizontal: SPACING.page, paddingTop: SPACING.gap },
}));
