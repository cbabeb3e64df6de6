import { createContext, useCallback, useContext } from 'react';
import { Animated, Easing } from 'react-native';

const TRANSITION_MILLISECONDS = 200;

export const ReducedMotionContext = createContext(false);

type Animate = (
  value: Animated.Value,
  toValue: number,
  onFinished?: () => void,
) => void;

/** Returns a function that eases a value to its target, or jumps there under
 * reduced motion. onFinished also runs when the animation is interrupted. */
export function useAnimate(): Animate {
  const isMotionReduced = useContext(ReducedMotionContext);
  return useCallback(
    (value, toValue, onFinished) => {
      if (isMotionReduced) {
        value.setValue(toValue);
        onFinished?.();
        return;
      }
      Animated.timing(value, {
        toValue,
        duration: TRANSITION_MILLISECONDS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(() => onFinished?.());
    },
    [isMotionReduced],
  );
}
