import { calculateRotationRate } from './rateCurve';
import { mapAxes, type Rates } from './rates';
import {
  AXES,
  RATE_TYPE_DEFINITIONS,
  type Axis,
  type AxisRates,
  type RateColumn,
  type RateType,
} from './rateTypes';
import { fromCliInteger } from './rateValues';

const FIT_SEGMENT_COUNT = 40;
const DIFFERENCE_SEGMENT_COUNT = 200;
/** A deflection small enough for the curve to be straight up to it. */
const CENTRE_DEFLECTION = 1e-6;
/** How far above the lowest end error a candidate may be, to win on shape. */
const END_ERROR_TOLERANCE = 0.01;
/** Keeps a relative error finite when the expected rate is 0. In °/s. */
const MIN_ERROR_BASE = 10;

function calculateCentreSensitivity(
  rateType: RateType,
  axisRates: AxisRates,
): number {
  return (
    calculateRotationRate(rateType, axisRates, CENTRE_DEFLECTION) /
    CENTRE_DEFLECTION
  );
}

function sampleCurve(
  rateType: RateType,
  axisRates: AxisRates,
  segmentCount: number,
): number[] {
  const samples: number[] = [];
  for (let index = 1; index <= segmentCount; index += 1) {
    samples.push(
      calculateRotationRate(rateType, axisRates, index / segmentCount),
    );
  }
  return samples;
}

function findLargestDifference(samplesA: number[], samplesB: number[]): number {
  return Math.max(
    ...samplesA.map((rate, index) => Math.abs(rate - (samplesB[index] ?? 0))),
  );
}

/** The values that the firmware can hold, ascending. The app accepts them all. */
function listSteps(column: RateColumn): number[] {
  const { min, max } = column.cliRange;
  return Array.from({ length: max - min + 1 }, (_, offset) =>
    fromCliInteger(min + offset, column),
  );
}

/** Binary search for the step whose result is nearest. calculate must not decrease. */
function findNearestStep(
  steps: number[],
  expected: number,
  calculate: (step: number) => number,
): number {
  let lowIndex = 0;
  let highIndex = steps.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (calculate(steps[middleIndex] ?? 0) <= expected) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex;
    }
  }
  const low = steps[lowIndex] ?? 0;
  const high = steps[highIndex] ?? 0;
  return expected - calculate(low) <= calculate(high) - expected ? low : high;
}

function calculateRelativeError(actual: number, expected: number): number {
  return Math.abs(actual - expected) / Math.max(expected, MIN_ERROR_BASE);
}

interface Candidate {
  axisRates: AxisRates;
  /** The relative errors at centre and at full stick, added. */
  endError: number;
}

/** For each expo step, finds the values nearest to centreRate and fullStickRate. */
function listCandidates(
  rateType: RateType,
  centreRate: number,
  fullStickRate: number,
): Candidate[] {
  const { columns, calculateRate } = RATE_TYPE_DEFINITIONS[rateType];
  const rcRates = listSteps(columns.rcRate);
  const superRates = listSteps(columns.superRate);
  const maxSuperRate = Math.max(...superRates);
  // Expo never changes the full-stick rate.
  const calculateFullStick = (rcRate: number, superRate: number) =>
    calculateRate({ rcRate, superRate, expo: 0 }, 1);
  // Full stick comes first: only RC rates from which it is reachable count.
  const usableRcRates = rcRates.filter(
    (rcRate, index) =>
      calculateFullStick(rcRate, maxSuperRate) >= fullStickRate &&
      (index === 0 ||
        calculateFullStick(rcRates[index - 1] ?? 0, 0) < fullStickRate),
  );

  return listSteps(columns.expo).map(expo => {
    const calculateCentre = (rcRate: number) =>
      calculateCentreSensitivity(rateType, { rcRate, superRate: 0, expo });
    const rcRate = findNearestStep(usableRcRates, centreRate, calculateCentre);
    const superRate = findNearestStep(superRates, fullStickRate, step =>
      calculateFullStick(rcRate, step),
    );
    const axisRates = { rcRate, superRate, expo };
    const endError =
      calculateRelativeError(calculateCentre(rcRate), centreRate) +
      calculateRelativeError(
        calculateRotationRate(rateType, axisRates, 1),
        fullStickRate,
      );
    return { axisRates, endError };
  });
}

function matchAxisRates(
  sourceType: RateType,
  source: AxisRates,
  targetType: RateType,
): AxisRates {
  const candidates = listCandidates(
    targetType,
    calculateCentreSensitivity(sourceType, source),
    calculateRotationRate(sourceType, source, 1),
  );
  const lowestEndError = Math.min(
    ...candidates.map(({ endError }) => endError),
  );
  const sourceSamples = sampleCurve(sourceType, source, FIT_SEGMENT_COUNT);
  const fits = candidates
    .filter(({ endError }) => endError <= lowestEndError + END_ERROR_TOLERANCE)
    .map(({ axisRates }) => ({
      axisRates,
      difference: findLargestDifference(
        sourceSamples,
        sampleCurve(targetType, axisRates, FIT_SEGMENT_COUNT),
      ),
    }));
  return fits.reduce((best, fit) =>
    fit.difference < best.difference ? fit : best,
  ).axisRates;
}

/**
 * Converts rates to targetType. It matches centre sensitivity and full-stick
 * rate as closely as the firmware's steps allow, with the expo that fits best.
 */
export function matchRates(rates: Rates, targetType: RateType): Rates {
  return {
    rateType: targetType,
    ...mapAxes(axis => matchAxisRates(rates.rateType, rates[axis], targetType)),
    throttleExpo: rates.throttleExpo,
  };
}

/** The largest gap between two curves in °/s, rounded, on one axis or on all. */
export function calculateLargestDifference(
  a: Rates,
  b: Rates,
  axis?: Axis,
): number {
  const differences = (axis ? [axis] : AXES).map(comparedAxis =>
    findLargestDifference(
      sampleCurve(a.rateType, a[comparedAxis], DIFFERENCE_SEGMENT_COUNT),
      sampleCurve(b.rateType, b[comparedAxis], DIFFERENCE_SEGMENT_COUNT),
    ),
  );
  return Math.round(Math.max(...differences));
}
