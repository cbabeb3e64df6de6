import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  // Resolves to an empty string when iOS's paste prompt is refused.
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};
