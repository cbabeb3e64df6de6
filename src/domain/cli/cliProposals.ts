import { DRONE_RANGES, MAX_NAME_LENGTH, type FcFirmware } from '../drone/drone';
import { countCharacters } from '../formatting';
import {
  describeRange,
  isInRange,
  type NumberRange,
} from '../input/numberRange';
import { MAX_SHORT_TEXT_LENGTH } from '../limits';
import { listRateValues, type Rates } from '../rates/rates';
import { THROTTLE_EXPO_COLUMN } from '../rates/rateTypes';
import { formatRateValue, getDisplayRange } from '../rates/rateValues';
import type { CliOutput, CliRates } from './parseCliOutput';
import { formatRateValueName } from './rateValueNames';

interface Proposal<Field extends string, Value> {
  field: Field;
  value: Value;
  /** Why the value cannot be applied. */
  problem: string | null;
  notices: string[];
}

/** A value that the text gives for one of a drone's fields. */
export type CliProposal =
  | Proposal<'name', string>
  | Proposal<'fcFirmware', FcFirmware>
  | Proposal<'fcVersion', string>
  | Proposal<'fcTarget', string>
  | Proposal<'rates', Rates>
  | Proposal<'throttleExpo', number>
  | Proposal<'cells', number>
  | Proposal<'capacityMah', number>
  | Proposal<'motorKv', number>;

export type CliProposalField = CliProposal['field'];

const PROCESSOR_TARGET_PATTERN = /^(?:STM32|AT32|APM32|RP2\d)/i;

function createProposals<Field extends CliProposalField, Value>(
  field: Field,
  value: Value | null,
  findProblem: (value: Value) => string | null,
  notices: string[] = [],
): Proposal<Field, Value>[] {
  return value === null
    ? []
    : [{ field, value, problem: findProblem(value), notices }];
}

function createLengthCheck(maxLength: number) {
  return (text: string) =>
    countCharacters(text) > maxLength
      ? `Longer than the ${maxLength} characters that Quadbay keeps.`
      : null;
}

function createRangeCheck(range: NumberRange) {
  return (value: number) =>
    isInRange(value, range) ? null : `Quadbay takes ${describeRange(range)}.`;
}

function findRatesProblem(rates: Rates): string | null {
  const problems = listRateValues(rates)
    .filter(({ path }) => path[0] !== 'throttleExpo')
    .filter(({ value, column }) => !isInRange(value, column.range))
    .map(rateValue => {
      const { value, column } = rateValue;
      const range = describeRange(getDisplayRange(column));
      return `${formatRateValueName(rateValue)} is ${formatRateValue(value, column)}, and Quadbay takes ${range}.`;
    });
  return problems.length > 0 ? problems.join(' ') : null;
}

function listFirmwareNotices(output: CliOutput): string[] {
  const notices: string[] = [];
  if (output.fcFirmware === 'other') {
    notices.push(`The firmware is ${output.firmwareName}.`);
  }
  if (output.hasOtherBuild) {
    notices.push(
      'The text holds output from more than one firmware version or board. Only the last is used.',
    );
  }
  return notices;
}

function listTargetNotices({ fcTarget }: CliOutput): string[] {
  return PROCESSOR_TARGET_PATTERN.test(fcTarget ?? '')
    ? ['The text names only the processor, not the board.']
    : [];
}

function getCliRates(
  output: CliOutput,
  rateProfileIndex: number | null,
): CliRates {
  return (
    output.rateProfiles.find(({ index }) => index === rateProfileIndex) ??
    output.activeRates
  );
}

/** A null rateProfileIndex means that the pilot has not chosen a profile. */
export function listCliProposals(
  output: CliOutput,
  rateProfileIndex: number | null,
): CliProposal[] {
  const { rates, notices, throttleExpo, throttleNotices } = getCliRates(
    output,
    rateProfileIndex,
  );
  const checkShortText = createLengthCheck(MAX_SHORT_TEXT_LENGTH);
  return [
    ...createProposals(
      'name',
      output.craftName,
      createLengthCheck(MAX_NAME_LENGTH),
    ),
    ...createProposals(
      'fcFirmware',
      output.fcFirmware,
      () => null,
      listFirmwareNotices(output),
    ),
    ...createProposals('fcVersion', output.fcVersion, checkShortText),
    ...createProposals(
      'fcTarget',
      output.fcTarget,
      checkShortText,
      listTargetNotices(output),
    ),
    ...createProposals('rates', rates, findRatesProblem, notices),
    ...createProposals(
      'throttleExpo',
      throttleExpo,
      createRangeCheck(THROTTLE_EXPO_COLUMN.range),
      throttleNotices,
    ),
    ...createProposals(
      'cells',
      output.cells,
      createRangeCheck(DRONE_RANGES.cells),
    ),
    ...createProposals(
      'capacityMah',
      output.capacityMah,
      createRangeCheck(DRONE_RANGES.capacityMah),
      [
        'The flight controller uses this for its battery warnings, so it may differ from the pack’s label.',
      ],
    ),
    ...createProposals(
      'motorKv',
      output.motorKv,
      createRangeCheck(DRONE_RANGES.motorKv),
    ),
  ];
}

/** Says why listCliProposals has no rates, or returns null when it has them. */
export function getMissingRatesReason(
  output: CliOutput,
  rateProfileIndex: number | null,
): string | null {
  return getCliRates(output, rateProfileIndex).missingReason;
}
