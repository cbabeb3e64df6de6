import type { NumberRange } from '../input/numberRange';

export const RATE_TYPES = [
  'Actual',
  'Betaflight',
  'KISS',
  'Raceflight',
  'Quick',
] as const;
export type RateType = (typeof RATE_TYPES)[number];

export const AXES = ['roll', 'pitch', 'yaw'] as const;
export type Axis = (typeof AXES)[number];

export const AXIS_LABELS: Record<Axis, string> = {
  roll: 'Roll',
  pitch: 'Pitch',
  yaw: 'Yaw',
};

export const RATE_COLUMN_KEYS = ['rcRate', 'superRate', 'expo'] as const;
export type RateColumnKey = (typeof RATE_COLUMN_KEYS)[number];

export type AxisRates = Record<RateColumnKey, number>;

export interface RateColumn {
  label: string;
  /** The stored values that the app accepts. */
  range: NumberRange;
  /** Stored value = CLI integer × step. */
  step: number;
  /** The CLI integers that the firmware can hold. */
  cliRange: NumberRange;
  /** Displayed value = stored value × displayScale. */
  displayScale: number;
  /** Whether a whole number is displayed with one decimal, as in 1.0. */
  hasFixedDecimal: boolean;
}

interface RateTypeDefinition {
  columns: Record<RateColumnKey, RateColumn>;
  defaults: AxisRates;
  /** Degrees per second at a deflection from 0 to 1, before the rate limit. */
  calculateRate(axisRates: AxisRates, deflection: number): number;
}

const WIDE_RANGE: NumberRange = { min: 0, max: 2000 };
const SPEED_RANGE: NumberRange = {
  ...WIDE_RANGE,
  unit: '°/s',
  unitAliases: ['deg/s'],
};
const FRACTION_RANGE: NumberRange = { min: 0, max: 1 };

function createColumn(
  label: string,
  range: NumberRange,
  step: number,
  [min, max]: [number, number],
): RateColumn {
  return {
    label,
    range,
    step,
    cliRange: { min, max },
    displayScale: 1,
    hasFixedDecimal: false,
  };
}

const EXPO_COLUMN = createColumn('Expo', FRACTION_RANGE, 0.01, [0, 100]);
const MAX_RATE_COLUMN = createColumn('Max rate', SPEED_RANGE, 10, [0, 200]);
const RC_RATE_COLUMN: RateColumn = {
  ...createColumn('RC rate', WIDE_RANGE, 0.01, [1, 255]),
  hasFixedDecimal: true,
};

export const THROTTLE_EXPO_COLUMN: RateColumn = {
  ...EXPO_COLUMN,
  label: 'Throttle expo',
};

/** The firmware bounds every denominator from below. */
function divideBounded(numerator: number, denominator: number): number {
  return numerator / Math.max(denominator, 0.01);
}

/** Blends the linear response with deflection ** exponent. */
function applyExpo(deflection: number, expo: number, exponent: number): number {
  return (1 - expo) * deflection + expo * deflection ** exponent;
}

export const RATE_TYPE_DEFINITIONS: Record<RateType, RateTypeDefinition> = {
  Actual: {
    columns: {
      rcRate: createColumn('Centre sensitivity', SPEED_RANGE, 10, [1, 200]),
      superRate: MAX_RATE_COLUMN,
      expo: EXPO_COLUMN,
    },
    defaults: { rcRate: 70, superRate: 670, expo: 0 },
    calculateRate: ({ rcRate, superRate, expo }, deflection) =>
      rcRate * deflection +
      Math.max(superRate - rcRate, 0) *
        deflection *
        applyExpo(deflection, expo, 5),
  },
  Betaflight: {
    columns: {
      rcRate: { ...RC_RATE_COLUMN, range: { min: 0.01, max: 2.55 } },
      superRate: createColumn('Super rate', FRACTION_RANGE, 0.01, [0, 100]),
      expo: EXPO_COLUMN,
    },
    defaults: { rcRate: 1, superRate: 0.7, expo: 0 },
    calculateRate: ({ rcRate, superRate, expo }, deflection) => {
      // The firmware steepens RC rates above 2.
      const effectiveRcRate = rcRate + 14.54 * Math.max(rcRate - 2, 0);
      return divideBounded(
        200 * effectiveRcRate * applyExpo(deflection, expo, 4),
        1 - superRate * deflection,
      );
    },
  },
  KISS: {
    columns: {
      rcRate: RC_RATE_COLUMN,
      superRate: createColumn('Rate', WIDE_RANGE, 0.01, [0, 99]),
      expo: { ...EXPO_COLUMN, label: 'RC curve' },
    },
    defaults: { rcRate: 1, superRate: 0.7, expo: 0 },
    calculateRate: ({ rcRate, superRate, expo }, deflection) =>
      divideBounded(
        200 * rcRate * applyExpo(deflection, expo, 3),
        1 - superRate * deflection,
      ),
  },
  Raceflight: {
    columns: {
      rcRate: createColumn('Rate', SPEED_RANGE, 10, [1, 200]),
      superRate: createColumn('Acro+', WIDE_RANGE, 1, [0, 255]),
      expo: { ...EXPO_COLUMN, displayScale: 100 },
    },
    defaults: { rcRate: 370, superRate: 80, expo: 0.5 },
    calculateRate: ({ rcRate, superRate, expo }, deflection) =>
      rcRate *
      applyExpo(deflection, expo, 3) *
      (1 + (superRate / 100) * deflection),
  },
  Quick: {
    columns: {
      rcRate: RC_RATE_COLUMN,
      superRate: MAX_RATE_COLUMN,
      expo: EXPO_COLUMN,
    },
    defaults: { rcRate: 1, superRate: 670, expo: 0 },
    calculateRate: ({ rcRate, superRate, expo }, deflection) => {
      const centreRate = 200 * rcRate;
      if (centreRate === 0) {
        return 0;
      }
      const superFactor = 1 - centreRate / Math.max(superRate, centreRate);
      return divideBounded(
        centreRate * deflection,
        1 - superFactor * applyExpo(deflection, expo, 3),
      );
    },
  },
};
