import * as z from 'zod';
import { calendarDateSchema, countDaysBetween, formatDate } from '../dates';
import { roundToDecimals } from '../formatting';
import { createRequiredNumberInputSchema } from '../input/inputSchemas';
import { RESISTANCE_RANGE, type ResistanceReading } from './batteryPack';

export const readingFormSchema = z.object({
  date: calendarDateSchema,
  cellMilliohms: z.array(createRequiredNumberInputSchema(RESISTANCE_RANGE)),
});

export function calculateAverageResistance({
  cellMilliohms,
}: ResistanceReading): number {
  const total = cellMilliohms.reduce((sum, milliohms) => sum + milliohms, 0);
  return roundToDecimals(total / cellMilliohms.length, 1);
}

export function getHighestResistance({
  cellMilliohms,
}: ResistanceReading): number {
  return Math.max(...cellMilliohms);
}

/** Describes the change of the cell average between two readings. */
export function describeResistanceTrend(
  first: ResistanceReading,
  latest: ResistanceReading,
): string {
  const latestAverage = calculateAverageResistance(latest);
  const percentChange = Math.round(
    (latestAverage / calculateAverageResistance(first) - 1) * 100,
  );
  const direction = percentChange > 0 ? 'up' : 'down';
  const change =
    percentChange === 0
      ? 'unchanged'
      : `${direction} ${Math.abs(percentChange)}%`;
  return `${latestAverage} mΩ per cell, ${change} since ${formatDate(first.date)}`;
}

/** Returns five evenly spaced whole values from 0, which hold the highest reading. */
export function calculateResistanceTicks(
  readings: ResistanceReading[],
): number[] {
  const interval = Math.ceil(
    Math.max(...readings.map(getHighestResistance)) / 4,
  );
  return [0, 1, 2, 3, 4].map(index => index * interval);
}

/** Builds the SVG path of readings in date order. Readings of one single day are spaced evenly. */
export function buildTrendPath(
  readings: ResistanceReading[],
  getValue: (reading: ResistanceReading) => number,
  plot: { width: number; height: number; maxValue: number },
): string {
  const firstDate = readings[0]?.date ?? '';
  const daySpan = countDaysBetween(firstDate, readings.at(-1)?.date ?? '');
  const points = readings.map((reading, index) => {
    const position =
      daySpan > 0
        ? countDaysBetween(firstDate, reading.date) / daySpan
        : index / (readings.length - 1);
    const y = plot.height * (1 - getValue(reading) / plot.maxValue);
    return `${(position * plot.width).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
