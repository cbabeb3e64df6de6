import type { CliProposal, CliProposalField } from '../cli/cliProposals';
import { formatQuantity } from '../input/numberRange';
import { parseNumberInput } from '../input/parseNumberInput';
import {
  parseRatesInput,
  toRatesInput,
  type RatesInput,
} from '../rates/ratesInput';
import {
  AXES,
  AXIS_LABELS,
  RATE_COLUMN_KEYS,
  THROTTLE_EXPO_COLUMN,
} from '../rates/rateTypes';
import { formatRateValue } from '../rates/rateValues';
import type { PendingSnapshot } from '../snapshot/snapshot';
import { DRONE_RANGES } from './drone';
import type { DroneFormValues } from './droneForm';
import { FIELD_LABELS, formatProductName } from './labels';

// Carries the values of a CLI import into the drone form.

/** What the pilot accepted in the review. */
export interface CliImport {
  proposals: CliProposal[];
  snapshot: PendingSnapshot | null;
}

export interface CliFieldChange {
  proposal: CliProposal;
  label: string;
  /** The empty string when the field is empty. */
  currentText: string;
  newText: string;
  canApply: boolean;
  isPreselected: boolean;
}

/** The flight controller only hints at these, so they do not replace a value unasked. */
const HINTED_FIELDS: CliProposalField[] = [
  'name',
  'cells',
  'capacityMah',
  'motorKv',
];

function applyProposal(
  values: DroneFormValues,
  { field, value }: CliProposal,
): DroneFormValues {
  switch (field) {
    case 'name':
      return { ...values, name: value };
    case 'fcFirmware':
    case 'fcVersion':
    case 'fcTarget':
      return { ...values, software: { ...values.software, [field]: value } };
    case 'rates':
      return {
        ...values,
        rates: {
          ...toRatesInput(value),
          throttleExpo: values.rates.throttleExpo,
        },
      };
    case 'throttleExpo':
      return {
        ...values,
        rates: {
          ...values.rates,
          throttleExpo: formatRateValue(value, THROTTLE_EXPO_COLUMN),
        },
      };
    case 'cells':
    case 'capacityMah':
      return { ...values, power: { ...values.power, [field]: String(value) } };
    case 'motorKv':
      return {
        ...values,
        components: { ...values.components, motorKv: String(value) },
      };
  }
}

export function applyCliImport(
  values: DroneFormValues,
  { proposals, snapshot }: CliImport,
): DroneFormValues {
  const pendingSnapshots = snapshot
    ? [...values.pendingSnapshots, snapshot]
    : values.pendingSnapshots;
  return { ...proposals.reduce(applyProposal, values), pendingSnapshots };
}

/** Spells valid rates as toRatesInput does, so that "0,2" equals "0.2". */
function normalizeRatesInput(input: RatesInput): RatesInput {
  const rates = parseRatesInput(input);
  return rates ? toRatesInput(rates) : input;
}

function formatRatesInput(rates: RatesInput): string {
  const axisLines = AXES.map(
    axis =>
      `${AXIS_LABELS[axis]} ${RATE_COLUMN_KEYS.map(key => rates[axis][key]).join(' / ')}`,
  );
  return [rates.rateType, ...axisLines].join('\n');
}

function formatNumberText(
  text: string,
  field: 'cells' | 'capacityMah' | 'motorKv',
): string {
  // A value outside the field's limits is shown with its unit too.
  const range = { ...DRONE_RANGES[field], min: 0, max: Infinity };
  const { value } = parseNumberInput(text, range);
  return value ? formatQuantity(value, range) : text.trim();
}

function formatFieldText(
  values: DroneFormValues,
  field: CliProposalField,
): string {
  switch (field) {
    case 'name':
      return values.name.trim();
    case 'fcFirmware':
      return formatProductName(values.software.fcFirmware);
    case 'fcVersion':
    case 'fcTarget':
      return values.software[field].trim();
    case 'rates':
      return formatRatesInput(normalizeRatesInput(values.rates));
    case 'throttleExpo':
      return normalizeRatesInput(values.rates).throttleExpo;
    case 'cells':
    case 'capacityMah':
      return formatNumberText(values.power[field], field);
    case 'motorKv':
      return formatNumberText(values.components.motorKv, field);
  }
}

/** Compares a proposal with the form, for the review. */
export function describeCliChange(
  values: DroneFormValues,
  proposal: CliProposal,
): CliFieldChange {
  const { field } = proposal;
  const currentText = formatFieldText(values, field);
  const newText = formatFieldText(applyProposal(values, proposal), field);
  const canApply = proposal.problem === null && newText !== currentText;
  return {
    proposal,
    label: field === 'rates' ? 'Rates' : FIELD_LABELS[field],
    currentText,
    newText,
    canApply,
    isPreselected:
      canApply && (currentText === '' || !HINTED_FIELDS.includes(field)),
  };
}
