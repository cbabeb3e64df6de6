import type { ReactElement } from 'react';
import {
  buildCurvePath,
  calculateFullStickRate,
  calculateRateScale,
  calculateRotationRate,
} from '../../domain/rates/rateCurve';
import type { Rates } from '../../domain/rates/rates';
import { AXIS_DASH_ARRAYS } from '../../domain/rates/rateTable';
import {
  AXES,
  AXIS_LABELS,
  type Axis,
  type AxisRates,
  type RateType,
} from '../../domain/rates/rateTypes';
import type { ColorName } from '../../theme/theme';
import { LineChart } from '../LineChart';

const AXIS_COLORS: Record<Axis, ColorName> = {
  roll: 'danger',
  pitch: 'success',
  yaw: 'info',
};

export interface RateCurve {
  label: string;
  color: ColorName;
  dashArray: number[];
  rateType: RateType;
  axisRates: AxisRates;
}

export function getAxisLegend(
  axis: Axis,
): Pick<RateCurve, 'label' | 'color' | 'dashArray'> {
  return {
    label: AXIS_LABELS[axis],
    color: AXIS_COLORS[axis],
    dashArray: AXIS_DASH_ARRAYS[axis],
  };
}

export function listAxisCurves(rates: Rates): RateCurve[] {
  return AXES.map(axis => ({
    ...getAxisLegend(axis),
    rateType: rates.rateType,
    axisRates: rates[axis],
  }));
}

function describeCurve({ label, rateType, axisRates }: RateCurve): string {
  const halfStickRate = Math.round(
    calculateRotationRate(rateType, axisRates, 0.5),
  );
  return `${label}: ${halfStickRate} degrees per second at half stick, ${calculateFullStickRate(rateType, axisRates)} at full stick.`;
}

export function RateChart({ curves }: { curves: RateCurve[] }): ReactElement {
  const fullStickRates = curves.map(curve =>
    calculateFullStickRate(curve.rateType, curve.axisRates),
  );
  const { maxRate, ticks } = calculateRateScale(Math.max(0, ...fullStickRates));
  return (
    <LineChart
      description={['Rate curves.', ...curves.map(describeCurve)].join(' ')}
      ticks={ticks}
      xLabels={['Centre', '50%', 'Full stick']}
      series={curves.map(({ color, dashArray, rateType, axisRates }) => ({
        key: color,
        color,
        dashArray,
        buildPath: plot =>
          buildCurvePath(rateType, axisRates, { ...plot, maxRate }),
      }))}
    />
  );
}
