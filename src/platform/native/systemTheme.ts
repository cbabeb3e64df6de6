import { Appearance } from 'react-native';

export function setSystemTheme(theme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
