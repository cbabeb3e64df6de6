import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { ReducedMotionContext } from '../hooks/useMotion';
import { usePlatform } from '../hooks/usePlatform';
import { usePreference } from '../store/hooks';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './ThemeContext';

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Provides the theme and the system's reduced-motion setting. */
export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { setSystemTheme } = usePlatform();
  const themeChoice = usePreference('theme');
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const isDark =
    (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';

  useEffect(() => setSystemTheme(themeChoice), [setSystemTheme, themeChoice]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}
