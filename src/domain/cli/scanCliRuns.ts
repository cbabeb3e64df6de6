import { CliRun } from './cliRun';
import type { ProfileKind } from './cliSection';
import { unescapeMarkdown } from './unescapeMarkdown';
import { isBetaflightAtLeast, parseVersionHeader } from './versionHeader';

const SETTING_PATTERN = /^set\s+(\w+)\s*=\s*(.*)/i;
/** Captures a leading comment or prompt mark, the first word and the rest. */
const COMMAND_PATTERN = /^(#\s*)?(\w*)\s*(.*)/;
const ECHO_OPTIONS_PATTERN =
  /^(?:(?:all|master|rates|hardware|bare|\w*defaults|\w*profile)(?:\s+|$))*$/i;
const SELECTOR_KINDS = new Map<string, ProfileKind>([
  ['profile', 'pid'],
  ['control_profile', 'pid'],
  ['rateprofile', 'rate'],
  ['battery_profile', 'battery'],
  ['mixer_profile', 'mixer'],
]);

function removeComment(value: string, isName: boolean): string {
  // A name can hold the mark itself, as in "Quad #2".
  const commentIndex = value.search(isName ? /\s#\s/ : /#/);
  return commentIndex < 0 ? value : value.slice(0, commentIndex).trim();
}

class CliScanner {
  private run = new CliRun();
  readonly runs = [this.run];

  /** isUnterminated is true for a last line that may be truncated. */
  scanLine(line: string, isUnterminated: boolean): void {
    if (line === '') {
      return;
    }
    const setting = SETTING_PATTERN.exec(line);
    if (setting) {
      this.scanSetting(setting[1] ?? '', setting[2] ?? '', isUnterminated);
      return;
    }
    if (line.includes('/') && this.scanHeader(line, isUnterminated)) {
      return;
    }
    if (line.startsWith('```')) {
      this.completeUnbatchedSections();
      return;
    }
    const match = COMMAND_PATTERN.exec(line);
    const word = match?.[2]?.toLowerCase() ?? '';
    const rest = match?.[3] ?? '';
    if (this.scanEcho(word, rest)) {
      return;
    }
    if (match?.[1]) {
      this.scanComment(word, rest, isUnterminated);
    } else if (!this.scanControlCommand(word, rest) && !isUnterminated) {
      this.scanCommand(word, rest, line);
    }
  }

  /** Scans a last `#`: the prompt, or the start of a truncated comment. */
  scanFinalMark(previousLine: string): void {
    // From 4.1, a heading stands between a selector and its settings.
    const mayStartHeading =
      this.run.isInEmptyProfile &&
      isBetaflightAtLeast(this.run.header, [4, 1, 0]);
    if (previousLine === '' && !mayStartHeading) {
      this.completeUnbatchedSections();
    }
  }

  private startRun(): void {
    this.completeUnbatchedSections();
    this.run = new CliRun();
    this.runs.push(this.run);
  }

  private endRun(): void {
    this.run.completeOpenSections();
    this.run.hasEnded = true;
    this.startRun();
  }

  /** A batch prints its own end, so nothing else shows that it is complete. */
  private completeUnbatchedSections(): void {
    if (!this.run.isInBatch) {
      this.run.completeOpenSections();
    }
  }

  private scanSetting(
    printedName: string,
    printedValue: string,
    isUnterminated: boolean,
  ): void {
    const name = printedName.toLowerCase();
    const value = removeComment(printedValue, name.endsWith('name'));
    const section = this.run.addSetting(name, value);
    if (isUnterminated && value === printedValue) {
      section.unterminatedName = name;
    }
  }

  private scanHeader(line: string, isUnterminated: boolean): boolean {
    const header = parseVersionHeader(line, isUnterminated);
    if (header === null) {
      return false;
    }
    const { run } = this;
    if (run.echo === null || run.header !== null || run.hasProfiles) {
      this.startRun();
    }
    this.run.header = header;
    return true;
  }

  private scanEcho(word: string, rest: string): boolean {
    if (word === 'get' && /^\w+$/.test(rest) && !this.run.isInBatch) {
      // Replies to `get` can hold selector lines, which open no block.
      this.startRun();
      return true;
    }
    if (
      (word === 'diff' || word === 'dump') &&
      rest.length < 50 &&
      ECHO_OPTIONS_PATTERN.test(rest)
    ) {
      this.startRun();
      this.run.echo = [word, ...rest.toLowerCase().split(/\s+/)];
      return true;
    }
    return false;
  }

  private scanComment(
    word: string,
    rest: string,
    isUnterminated: boolean,
  ): void {
    if (word === '' && rest === '') {
      this.completeUnbatchedSections();
    } else if (word === 'name' && rest.startsWith(':') && !isUnterminated) {
      this.run.craftName = rest.slice(1).trim();
    } else if (word === 'master' && rest === '') {
      this.run.selectGlobal();
    } else if (word === 'restore' && rest.startsWith('original')) {
      this.run.expectRestore();
    } else if (
      (word === 'save' && rest === 'configuration') ||
      (word === 'end' && rest === 'the command batch')
    ) {
      this.endRun();
    }
  }

  /** Scans the commands that give the text its structure. */
  private scanControlCommand(word: string, rest: string): boolean {
    const argument = removeComment(rest, false);
    const kind = SELECTOR_KINDS.get(word);
    if (kind !== undefined && /^\d{1,2}$/.test(argument)) {
      this.run.selectProfile(kind, Number(argument));
    } else if (word === 'batch' && argument === 'start') {
      this.run.isInBatch = true;
    } else if (
      (word === 'batch' && argument === 'end') ||
      (word === 'save' && (argument === '' || argument === 'noreboot'))
    ) {
      this.endRun();
    } else if (word === 'defaults') {
      this.run.hasReset = true;
    } else {
      return false;
    }
    return true;
  }

  private scanCommand(word: string, rest: string, line: string): void {
    if (word === 'name' && this.run.header !== null) {
      this.run.craftName = removeComment(rest, true);
    } else if (word === 'board_name') {
      this.run.boardName = removeComment(rest, false);
    } else {
      this.run.addCommand(removeComment(line, false));
    }
  }
}

/**
 * Splits text into runs, and each run into its sections. Lines that match
 * skippedLinePattern are left out unread.
 */
export function scanCliRuns(
  text: string,
  skippedLinePattern?: RegExp,
): CliRun[] {
  const scanner = new CliScanner();
  const lines = text.split(text.includes('\n') ? '\n' : '\r');
  const lastLine = unescapeMarkdown(lines.pop() ?? '').trim();
  for (const line of lines) {
    if (!skippedLinePattern?.test(line)) {
      scanner.scanLine(unescapeMarkdown(line).trim(), false);
    }
  }
  if (lastLine === '#') {
    scanner.scanFinalMark(lines[lines.length - 1]?.trim() ?? '');
  } else {
    scanner.scanLine(lastLine, true);
  }
  return scanner.runs;
}
