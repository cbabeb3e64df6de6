import {
  RATE_TYPE_DEFINITIONS,
  type AxisRates,
  type RateType,
} from './rateTypes';

/** The firmware's default and highest rate limit, in degrees per second. */
export const RATE_LIMIT = 1998;

const CURVE_SEGMENT_COUNT = 48;
const TICK_INTERVALS = [50, 100, 200, 250, 300, 400, 500];
const MAX_TICK_INTERVAL_COUNT = 4;

/** Degrees per second for stored values, at a stick deflection from -1 to 1. */
export function calculateRotationRate(
  rateType: RateType,
  axisRates: AxisRates,
  stickDeflection: number,
): number {
  const { calculateRate } = RATE_TYPE_DEFINITIONS[rateType];
  const rate = calculateRate(axisRates, Math.abs(stickDeflection));
  return Math.sign(stickDeflection) * Math.min(rate, RATE_LIMIT);
}

/** Degrees per second at full stick, rounded for display. */
export function calculateFullStickRate(
  rateType: RateType,
  axisRates: AxisRates,
): number {
  return Math.round(calculateRotationRate(rateType, axisRates, 1));
}

export interface RateScale {
  maxRate: number;
  /** Round values from 0 to maxRate. */
  ticks: number[];
}

/** Returns the smallest round vertical scale that holds highestRate. */
export function calculateRateScale(highestRate: number): RateScale {
  const interval =
    TICK_INTERVALS.find(
      candidate => candidate * MAX_TICK_INTERVAL_COUNT >= highestRate,
    ) ?? RATE_LIMIT;
  const intervalCount = Math.max(Math.ceil(highestRate / interval), 1);
  return {
    maxRate: interval * intervalCount,
    ticks: Array.from(
      { length: intervalCount + 1 },
      (_, index) => index * interval,
    ),
  };
}

/** Builds the SVG path from centre stick (bottom left) to full stick (right). */
export function buildCurvePath(
  rateType: RateType,
  axisRates: AxisRates,
  plot: { width: number; height: number; maxRate: number },
): string {
  const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const deflection = index / CURVE_SEGMENT_COUNT;
    const rate = calculateRotationRate(rateType, axisRates, deflection);
    const x = deflection * plot.width;
    const y = plot.height * (1 - rate / plot.maxRate);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
