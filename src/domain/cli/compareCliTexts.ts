import {
  formatProfileKind,
  formatProfileTitle,
  parseCliDocument,
  type CliDocument,
} from './cliDocument';
import {
  createSection,
  PROFILE_KINDS,
  type CliSection,
  type ProfileKind,
} from './cliSection';
import { compareValues, type CliChange, type ValueSet } from './compareValues';
import { getKnownDefaults } from './knownDefaults';
import { parseCommands } from './parseCommands';
import { isSameBuild } from './versionHeader';

export type { CliChange };

export interface CliChangeSection {
  title: string;
  changes: CliChange[];
}

const GROUPS_BY_COMMAND = new Map([
  ['feature', 'Features'],
  ['serial', 'Ports'],
  ['aux', 'Modes'],
]);
const OTHER_COMMANDS_GROUP = 'Other commands';
const COMMAND_GROUPS = [...GROUPS_BY_COMMAND.values(), OTHER_COMMANDS_GROUP];
/** Only the `all` forms print these, and they have no default. */
const IDENTIFIER_NAMES = ['mcu_id', 'signature'];
/** The summary compares the craft name, whichever setting holds it. */
const CRAFT_NAME_SETTINGS = ['name', 'craft_name'];

/** One text, prepared for comparison. */
interface Side {
  document: CliDocument;
  commands: Map<string, string>;
  knownDefaults: Map<string, string>;
}

function createSide(text: string): Side {
  const document = parseCliDocument(text);
  return {
    document,
    commands: parseCommands(document.global.commands),
    knownDefaults: getKnownDefaults(document.header),
  };
}

function createValueSet(
  { knownDefaults }: Side,
  { isComplete, isDump }: CliSection,
  values: Map<string, string>,
): ValueSet {
  const completeOmission = isDump ? 'absent' : 'default';
  const omission = isComplete ? completeOmission : 'unknown';
  return { values, omission, isDump, knownDefaults };
}

function copySettings(section: CliSection): Map<string, string> {
  const settings = new Map(section.settings);
  for (const name of [...CRAFT_NAME_SETTINGS, section.unterminatedName ?? '']) {
    settings.delete(name);
  }
  return settings;
}

function listSummaryValues({ document, commands }: Side): Map<string, string> {
  const { header, global, profiles } = document;
  const entries: [string, string | null | undefined][] = [
    ['Firmware', header && `${header.firmwareName} ${header.versionText}`],
    ['Target', document.boardName ?? header?.target],
    ['Craft name', document.craftName ?? (global.isComplete ? '' : null)],
  ];
  for (const name of IDENTIFIER_NAMES) {
    entries.push([name, commands.get(name)]);
  }
  for (const kind of PROFILE_KINDS) {
    const { activeIndex } = profiles[kind];
    if (activeIndex !== null) {
      entries.push([
        `${formatProfileKind(header, kind)} in use`,
        formatProfileTitle(header, kind, activeIndex),
      ]);
    }
  }
  return new Map(
    entries.filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

/** Keeps the summary values that both texts give. */
function selectSummary(side: Side, otherSide: Side): ValueSet {
  const otherValues = listSummaryValues(otherSide);
  const entries = [...listSummaryValues(side)].filter(([name]) =>
    otherValues.has(name),
  );
  return createValueSet(side, side.document.global, new Map(entries));
}

function getCommandGroup(name: string): string {
  const [command = ''] = name.split(' ', 1);
  return GROUPS_BY_COMMAND.get(command) ?? OTHER_COMMANDS_GROUP;
}

function selectCommands(side: Side, group: string): ValueSet {
  const entries = [...side.commands].filter(
    ([name]) =>
      getCommandGroup(name) === group && !IDENTIFIER_NAMES.includes(name),
  );
  return createValueSet(side, side.document.global, new Map(entries));
}

function selectSettings(side: Side, section: CliSection): ValueSet {
  return createValueSet(side, section, copySettings(section));
}

function selectProfile(side: Side, kind: ProfileKind, index: number): ValueSet {
  const section =
    side.document.profiles[kind].sections.get(index) ?? createSection();
  const values = [...copySettings(section), ...parseCommands(section.commands)];
  return createValueSet(side, section, new Map(values));
}

/** Lists what differs between two texts, by section. Unchanged sections are left out. */
export function compareCliTexts(
  beforeText: string,
  afterText: string,
): CliChangeSection[] {
  const before = createSide(beforeText);
  const after = createSide(afterText);
  const compareSection = (
    title: string,
    select: (side: Side, otherSide: Side) => ValueSet,
  ): CliChangeSection => ({
    title,
    changes: compareValues(select(before, after), select(after, before)),
  });
  const compareProfiles = (kind: ProfileKind): CliChangeSection[] => {
    const indexes = new Set([
      ...before.document.profiles[kind].sections.keys(),
      ...after.document.profiles[kind].sections.keys(),
    ]);
    const header = after.document.header ?? before.document.header;
    return [...indexes]
      .sort((a, b) => a - b)
      .map(index =>
        compareSection(formatProfileTitle(header, kind, index), side =>
          selectProfile(side, kind, index),
        ),
      );
  };
  return [
    compareSection('Flight controller', selectSummary),
    ...PROFILE_KINDS.flatMap(compareProfiles),
    compareSection('Rates', side =>
      selectSettings(side, side.document.unnumberedRates),
    ),
    compareSection('Global settings', side =>
      selectSettings(side, side.document.global),
    ),
    ...COMMAND_GROUPS.map(group =>
      compareSection(group, side => selectCommands(side, group)),
    ),
  ].filter(section => section.changes.length > 0);
}

/** Says what compareCliTexts cannot see in these two texts. */
export function listComparisonNotices(
  beforeText: string,
  afterText: string,
): string[] {
  const before = parseCliDocument(beforeText);
  const after = parseCliDocument(afterText);
  const notices: string[] = [];
  if (before.global.isDump !== after.global.isDump) {
    notices.push(
      'One snapshot is a dump and the other a diff. Apart from rates and PIDs, a setting that only the dump lists is left out, because it may just be the default.',
    );
  }
  const hasDiff = !before.global.isDump || !after.global.isDump;
  if (
    hasDiff &&
    before.header !== null &&
    after.header !== null &&
    !(
      isSameBuild(before.header, after.header) &&
      before.boardName === after.boardName
    )
  ) {
    notices.push(
      'The firmware or board differs, so “default” may not be the same value on both sides.',
    );
  }
  return notices;
}
