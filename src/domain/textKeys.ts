const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const DIGIT_RUN_WIDTH = 10;

/** Letters whose accent Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
};

/** Lower-cases the text and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Hermes, normalize is a call into the operating system, so ASCII skips it.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(
      /[\u0300-\u036føłđıß]/g,
      character => BASE_LETTERS[character] ?? '',
    );
}

function padDigits(digits: string): string {
  return digits.padStart(DIGIT_RUN_WIDTH, '0');
}

/** Returns a key whose plain order is the natural order: "Quad 2" before "Quad 10". */
export function createNaturalSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, padDigits);
}
