import type { CliRun } from './cliRun';
import {
  createSection,
  getSetting,
  mapProfileKinds,
  NESTED_RATE_PROFILE_COUNT,
  parseCliName,
  PROFILE_KINDS,
  type CliSection,
  type ProfileKind,
} from './cliSection';
import { scanCliRuns } from './scanCliRuns';
import {
  hasNestedRateProfiles,
  isSameBuild,
  type VersionHeader,
} from './versionHeader';

export interface CliProfiles {
  /** By zero-based index, for INAV too. */
  sections: Map<number, CliSection>;
  /** Null when the text does not show which profile is active. */
  activeIndex: number | null;
}

/** The configuration that a text describes, once its runs are merged. */
export interface CliDocument {
  header: VersionHeader | null;
  /** Whether output of another firmware build precedes, and is ignored. */
  hasOtherBuild: boolean;
  boardName: string | null;
  craftName: string | null;
  global: CliSection;
  profiles: Record<ProfileKind, CliProfiles>;
  /** Rate settings that belong to no numbered profile. */
  unnumberedRates: CliSection;
}

/** Lines at their default value, which a diff never prints. */
const DUMP_ONLY_COMMANDS = ['rxrange 0 1000 2000', 'rxfail 0 a'];

function isDumpRun({ echo, global }: CliRun): boolean {
  return echo
    ? echo[0] === 'dump'
    : DUMP_ONLY_COMMANDS.some(command => global.commands.includes(command));
}

function mergeSection(target: CliSection, source: CliSection): void {
  source.settings.forEach((value, name) => target.settings.set(name, value));
  source.commands.forEach(command => target.commands.push(command));
  target.unterminatedName ??= source.unterminatedName;
}

function mergeGlobal(document: CliDocument, run: CliRun): void {
  if (run.global.isComplete) {
    document.global = run.global;
    document.craftName = null;
    document.boardName = null;
  } else {
    mergeSection(document.global, run.global);
  }
  const craftName =
    getSetting(run.global, 'craft_name') ??
    getSetting(run.global, 'name') ??
    run.craftName;
  if (craftName !== null) {
    document.craftName = parseCliName(craftName);
  }
  document.boardName = run.boardName || document.boardName;
}

function mergeProfiles(
  document: CliDocument,
  run: CliRun,
  kind: ProfileKind,
): void {
  const profiles = document.profiles[kind];
  const { sections, selectedNumber } = run.profiles[kind];
  const firstNumber = document.header?.firmware === 'INAV' ? 1 : 0;
  sections.forEach((section, profileNumber) => {
    const index = profileNumber - firstNumber;
    const earlierSection = profiles.sections.get(index);
    // A printed block replaces an earlier one. Typed lines amend it.
    if (!run.isPrinted && earlierSection) {
      mergeSection(earlierSection, section);
    } else if (index >= 0 && (run.isPrinted || section.settings.size > 0)) {
      profiles.sections.set(index, section);
    }
  });
  if (selectedNumber !== null) {
    const activeNumber = run.getActiveNumber(kind);
    profiles.activeIndex =
      activeNumber === null ? null : activeNumber - firstNumber;
  }
}

function mergeUnnumberedRates(document: CliDocument, run: CliRun): void {
  const activeSection = getActiveSection(document.profiles.rate);
  if (activeSection || document.unnumberedRates.settings.size > 0) {
    mergeSection(
      activeSection ?? document.unnumberedRates,
      run.unnumberedRates,
    );
  } else {
    document.unnumberedRates = run.unnumberedRates;
  }
}

function mergeRun(document: CliDocument, run: CliRun): void {
  const isDump = isDumpRun(run);
  run.global.isDump = isDump;
  mergeGlobal(document, run);
  mergeUnnumberedRates(document, run);
  for (const kind of PROFILE_KINDS) {
    run.profiles[kind].sections.forEach(section => {
      section.isDump = isDump;
    });
    mergeProfiles(document, run, kind);
  }
}

/** Lines that match skippedLinePattern are left out unread. */
export function parseCliDocument(
  text: string,
  skippedLinePattern?: RegExp,
): CliDocument {
  const runs = scanCliRuns(text, skippedLinePattern);
  const headers = runs.map(run => run.header);
  const header = headers.filter(Boolean).pop() ?? null;
  const lastOtherBuildIndex = headers
    .map(other => Boolean(header && other && !isSameBuild(header, other)))
    .lastIndexOf(true);
  const document: CliDocument = {
    header,
    hasOtherBuild: lastOtherBuildIndex >= 0,
    boardName: null,
    craftName: null,
    global: createSection(),
    profiles: mapProfileKinds(() => ({
      sections: new Map(),
      activeIndex: null,
    })),
    unnumberedRates: createSection(),
  };
  runs.slice(lastOtherBuildIndex + 1).forEach(run => mergeRun(document, run));
  return document;
}

export function getActiveSection({
  sections,
  activeIndex,
}: CliProfiles): CliSection | undefined {
  return activeIndex === null ? undefined : sections.get(activeIndex);
}

const PROFILE_KIND_LABELS: Record<ProfileKind, string> = {
  pid: 'PID profile',
  rate: 'Rate profile',
  battery: 'Battery profile',
  mixer: 'Mixer profile',
};

export function formatProfileKind(
  header: VersionHeader | null,
  kind: ProfileKind,
): string {
  return kind === 'pid' && header?.firmware === 'INAV'
    ? 'Control profile'
    : PROFILE_KIND_LABELS[kind];
}

/** Numbers a profile from 1, as the configurators do. */
export function formatProfileTitle(
  header: VersionHeader | null,
  kind: ProfileKind,
  index: number,
): string {
  if (kind === 'rate' && hasNestedRateProfiles(header)) {
    const pidIndex = Math.floor(index / NESTED_RATE_PROFILE_COUNT);
    const rateIndex = index % NESTED_RATE_PROFILE_COUNT;
    return `PID profile ${pidIndex + 1}, rate profile ${rateIndex + 1}`;
  }
  return `${formatProfileKind(header, kind)} ${index + 1}`;
}
