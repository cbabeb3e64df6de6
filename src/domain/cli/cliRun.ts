import {
  createSection,
  mapProfileKinds,
  NESTED_RATE_PROFILE_COUNT,
  type CliSection,
  type ProfileKind,
} from './cliSection';
import { hasNestedRateProfiles, type VersionHeader } from './versionHeader';

interface ProfileGroup {
  /** By the number that the selector prints. */
  sections: Map<number, CliSection>;
  selectedNumber: number | null;
  /** Whether the last selector is the one that closes an `all` output. */
  isRestored: boolean;
}

type SettingScope = 'global' | 'rate' | 'battery';

/**
 * Settings that go to their own scope wherever they stand, as they do in the
 * firmware. Any other setting belongs to the block that holds it.
 */
const SETTING_SCOPES = new Map<string, SettingScope>([
  ...['name', 'craft_name', 'motor_kv'].map(name => [name, 'global'] as const),
  ...['bat_capacity', 'force_battery_cell_count'].map(
    name => [name, 'battery'] as const,
  ),
  ...[
    ...['roll', 'pitch', 'yaw'].flatMap(axis =>
      ['rc_rate', 'srate', 'expo', 'rate_limit'].map(key => `${axis}_${key}`),
    ),
    ...['rc_rate', 'rc_rate_yaw', 'rc_expo', 'rc_expo_yaw', 'rc_yaw_expo'],
    ...['rates_type', 'quickrates_rc_expo', 'thr_mid', 'thr_expo', 'thr_hover'],
  ].map(name => [name, 'rate'] as const),
]);

/**
 * The output of one `diff` or `dump` command, or the lines that were typed
 * between two such outputs.
 */
export class CliRun {
  header: VersionHeader | null = null;
  /** The words of the echoed command, such as ['diff', 'all']. */
  echo: string[] | null = null;
  /** From the `name` command or the `# name:` comment. */
  craftName: string | null = null;
  boardName: string | null = null;
  isInBatch = false;
  /** Whether the run resets to defaults, as only `diff all` does. */
  hasReset = false;
  hasEnded = false;
  readonly global = createSection();
  /** Rate settings that no `rateprofile` line precedes. */
  readonly unnumberedRates = createSection();
  readonly profiles = mapProfileKinds((): ProfileGroup => ({
    sections: new Map(),
    selectedNumber: null,
    isRestored: false,
  }));

  private currentSection = this.global;
  private openSections = new Set<CliSection>();
  private isRestoreExpected = false;
  /** The selected rate profile of each PID profile, where they are nested. */
  private nestedSelections = new Map<number, number>();

  get isPrinted(): boolean {
    return this.header !== null || this.echo !== null;
  }

  get hasProfiles(): boolean {
    return Object.values(this.profiles).some(group => group.sections.size > 0);
  }

  get isInEmptyProfile(): boolean {
    const section = this.currentSection;
    return section !== this.global && section.settings.size === 0;
  }

  /** Returns the section that took the setting. */
  addSetting(name: string, value: string): CliSection {
    const scope = SETTING_SCOPES.get(name);
    const section = scope ? this.getScopeSection(scope) : this.currentSection;
    section.settings.set(name, value);
    return section;
  }

  addCommand(line: string): void {
    // INAV prints `mmix` and `smix` inside its mixer profiles.
    const { sections, selectedNumber } = this.profiles.mixer;
    const isInMixerProfile =
      selectedNumber !== null &&
      sections.get(selectedNumber) === this.currentSection;
    (isInMixerProfile ? this.currentSection : this.global).commands.push(line);
  }

  selectGlobal(): void {
    this.currentSection = this.global;
  }

  selectProfile(kind: ProfileKind, profileNumber: number): void {
    if (this.isNested(kind)) {
      this.selectNestedRateProfile(profileNumber);
      return;
    }
    if (kind === 'pid' && this.header !== null) {
      this.global.isComplete = true;
    }
    this.selectSection(this.profiles[kind], profileNumber);
  }

  /** Announces that the next selector restores the active profile. */
  expectRestore(): void {
    this.completeOpenSections();
    this.isRestoreExpected = true;
  }

  completeOpenSections(): void {
    this.openSections.forEach(section => {
      section.isComplete = true;
    });
    this.openSections.clear();
  }

  /** Returns null when the run does not show which profile is active. */
  getActiveNumber(kind: ProfileKind): number | null {
    const { sections, selectedNumber, isRestored } = this.profiles[kind];
    if (this.isNested(kind)) {
      const pidNumber = this.getActiveNumber('pid');
      return pidNumber === null
        ? null
        : (this.nestedSelections.get(pidNumber) ?? null);
    }
    const mayLackProfiles = this.printsAllProfiles() && !this.hasEnded;
    return isRestored || (sections.size <= 1 && !mayLackProfiles)
      ? selectedNumber
      : null;
  }

  /** Whether profiles of this kind belong to the selected PID profile. */
  private isNested(kind: ProfileKind): boolean {
    return (
      kind === 'rate' &&
      hasNestedRateProfiles(this.header) &&
      this.profiles.pid.selectedNumber !== null
    );
  }

  private printsAllProfiles(): boolean {
    return (
      this.hasReset ||
      this.echo?.includes('all') ||
      Object.values(this.profiles).some(group => group.sections.size > 1)
    );
  }

  private selectNestedRateProfile(rateNumber: number): void {
    const pidNumber = this.profiles.pid.selectedNumber ?? 0;
    const profileNumber = pidNumber * NESTED_RATE_PROFILE_COUNT + rateNumber;
    if (this.nestedSelections.has(pidNumber)) {
      this.selectSection(this.profiles.rate, profileNumber);
    } else {
      // The first selector ends the PID block and names its active rate profile.
      this.completeOpenSections();
      this.profiles.rate.selectedNumber = profileNumber;
    }
    this.nestedSelections.set(pidNumber, profileNumber);
  }

  private selectSection(group: ProfileGroup, profileNumber: number): void {
    const section = group.sections.get(profileNumber);
    if (section !== this.currentSection) {
      this.completeOpenSections();
    }
    group.selectedNumber = profileNumber;
    group.isRestored =
      this.isRestoreExpected ||
      (section !== undefined && group.sections.size > 1);
    this.currentSection = this.isRestoreExpected
      ? this.global
      : this.openSection(group, profileNumber);
    this.isRestoreExpected = false;
  }

  private openSection(group: ProfileGroup, profileNumber: number): CliSection {
    const section = group.sections.get(profileNumber) ?? createSection();
    group.sections.set(profileNumber, section);
    this.openSections.add(section);
    return section;
  }

  private getScopeSection(scope: SettingScope): CliSection {
    if (scope === 'global') {
      return this.global;
    }
    if (this.header?.firmware === 'INAV') {
      return this.currentSection;
    }
    const group = this.profiles[scope];
    if (group.selectedNumber !== null) {
      return this.openSection(group, group.selectedNumber);
    }
    if (scope === 'battery') {
      return this.global;
    }
    this.openSections.add(this.unnumberedRates);
    return this.unnumberedRates;
  }
}
