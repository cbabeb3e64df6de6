import { createContext, useContext } from 'react';
import type { Platform } from '../platform/types';

/** From this text size factor on, side-by-side layouts become stacked. */
const LARGE_FONT_SCALE = 1.25;

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}

export function useIsLargeText(): boolean {
  const { useFontScale } = usePlatform();
  return useFontScale() >= LARGE_FONT_SCALE;
}
