import { Appearance } from 'react-native';
import { setSystemTheme } from './systemTheme';

const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the theme %s as the color scheme %s', (theme, colorScheme) => {
  setSystemTheme(theme);
  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(colorScheme);
});
