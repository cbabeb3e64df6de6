import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText, useIsNarrowWindow } from '../hooks/useLayout';
import { useAnimate } from '../hooks/useMotion';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SCROLL_MARGIN = 48;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  hasError?: boolean;
  /** The fill while selected. */
  color?: ColorName;
}

interface SegmentProps {
  option: SegmentOption<string>;
  role: 'tab' | 'radio';
  isSelected: boolean;
  onPress(): void;
  onReveal(x: number): void;
}

function Segment({
  option,
  role,
  isSelected,
  onPress,
  onReveal,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const animate = useAnimate();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const [selection] = useState(() => new Animated.Value(Number(isSelected)));
  const [x, setX] = useState(0);
  const {
    label,
    accessibilityLabel = label,
    hasError,
    color = 'accent',
  } = option;

  useEffect(
    () => animate(selection, Number(isSelected)),
    [animate, selection, isSelected],
  );
  useEffect(() => {
    if (isSelected) {
      onReveal(x);
    }
  }, [isSelected, onReveal, x]);

  const idleColor = hasError ? 'danger' : 'foregroundMuted';
  const textColor = isSelected ? 'onAccent' : idleColor;
  const scale = selection.interpolate({
    inputRange: [0, 1],
    outputRange: [0.9, 1],
  });
  return (
    <Touchable
      role={role}
      aria-label={
        hasError ? `${accessibilityLabel}, has errors` : accessibilityLabel
      }
      {...(role === 'tab'
        ? { 'aria-selected': isSelected }
        : { 'aria-checked': isSelected })}
      onPress={onPress}
      onLayout={event => setX(event.nativeEvent.layout.x)}
      style={[
        styles.segment,
        isNarrow && styles.narrowSegment,
        isLargeText && styles.largeTextSegment,
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            backgroundColor: colors[color],
            opacity: selection,
            transform: [{ scale }],
          },
        ]}
      />
      <AppText variant={isNarrow ? 'caption' : 'label'} color={textColor}>
        {label}
      </AppText>
      {hasError && (
        <View style={styles.errorMark}>
          <Icon name="alert-circle" size={14} color="danger" />
        </View>
      )}
    </Touchable>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  role?: 'tab' | 'radio';
}

/** Tabs or a single choice. When large text does not fit, tabs scroll sideways and choices wrap. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const revealSegment = useCallback((x: number) => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(x - SCROLL_MARGIN, 0),
      animated: false,
    });
  }, []);
  const segments = options.map(option => (
    <Segment
      key={option.value}
      option={option}
      role={role}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onReveal={revealSegment}
    />
  ));
  if (role === 'radio') {
    return (
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.frame, styles.segments, styles.wrapped]}
      >
        {segments}
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.content, styles.segments]}
        >
          {segments}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { flexGrow: 1 },
  segments: { flexDirection: 'row', paddingHorizontal: 3 },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: 8,
  },
  narrowSegment: { paddingHorizontal: 3 },
  largeTextSegment: { paddingHorizontal: 8 },
  fill: {
    ...StyleSheet.absoluteFill,
    top: 3,
    bottom: 3,
    borderRadius: RADII.button - 3,
  },
  errorMark: {
    position: 'absolute',
    top: 1,
    right: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
