import { UserFacingError } from '../errors';
import { BYTES_PER_MEGABYTE } from '../limits';
import { parseCliOutput, type CliOutput } from './parseCliOutput';

export const MAX_CLI_TEXT_BYTES = BYTES_PER_MEGABYTE;

export function assertCliTextSize(byteCount: number): void {
  if (byteCount > MAX_CLI_TEXT_BYTES) {
    throw new UserFacingError(
      'This text is over 1 MB',
      'CLI output is far smaller, even from “dump all”. Check that you chose the right text or file.',
    );
  }
}

function countUtf8Bytes(text: string): number {
  // A UTF-16 code unit takes 1 byte below U+0080, 2 below U+0800 or as half of
  // a surrogate pair, and otherwise 3.
  const multiByteUnits = text.replace(/[^\u0080-\uffff]+/g, '');
  const threeByteUnits = multiByteUnits.replace(
    /[\u0080-\u07ff\ud800-\udfff]+/g,
    '',
  );
  return text.length + multiByteUnits.length + threeByteUnits.length;
}

/** Parses pasted or picked text. Throws UserFacingError when it is unusable. */
export function readCliText(text: string): CliOutput {
  assertCliTextSize(countUtf8Bytes(text));
  const output = parseCliOutput(text);
  if (!output.isCliOutput) {
    throw new UserFacingError(
      'This is not CLI output',
      'In the configurator’s CLI tab, type “diff all”, then copy everything it prints or save it to a file.',
    );
  }
  return output;
}
