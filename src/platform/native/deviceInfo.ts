import { useWindowDimensions } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';

export function getAppVersion(): string {
  return `${getVersion()} (${getBuildNumber()})`;
}

/** Returns the region subtag of a BCP 47 locale: "TW" for "zh-Hant-TW". */
export function getRegionCode(locale: string): string | null {
  return locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag)) ?? null;
}

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
