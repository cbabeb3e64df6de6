import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimate } from '../hooks/useMotion';

/** Fades and lifts its children into view when it mounts. */
export function FadeIn({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const animate = useAnimate();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => animate(progress, 1), [animate, progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [6, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}
