/** Dimensions in points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export const A4: Paper = { width: 595, height: 842, margin: 36 };
export const LETTER: Paper = { width: 612, height: 792, margin: 36 };

export function getPaper(regionCode: string | null): Paper {
  return regionCode === 'US' || regionCode === 'CA' ? LETTER : A4;
}
