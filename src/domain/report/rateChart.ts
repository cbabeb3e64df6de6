import {
  buildCurvePath,
  calculateFullStickRate,
  calculateRateScale,
} from '../rates/rateCurve';
import type { Rates } from '../rates/rates';
import { AXIS_DASH_ARRAYS } from '../rates/rateTable';
import { AXES, type Axis } from '../rates/rateTypes';
import { html, type Html } from './html';

const PLOT = { width: 240, height: 126 };
const PADDING = { top: 22, right: 3, bottom: 18, left: 32 };
const VIEW_BOX = [
  -PADDING.left,
  -PADDING.top,
  PADDING.left + PLOT.width + PADDING.right,
  PADDING.top + PLOT.height + PADDING.bottom,
].join(' ');

const STICK_TICKS = [
  { label: 'Centre', deflection: 0, anchor: 'start' },
  { label: '50%', deflection: 0.5, anchor: 'middle' },
  { label: 'Full stick', deflection: 1, anchor: 'end' },
];

function renderAxisLine(axis: Axis, path: string): Html {
  return html`<path
    class="curve ${axis}"
    d="${path}"
    stroke-dasharray="${AXIS_DASH_ARRAYS[axis].join(' ') || 'none'}"
  />`;
}

/** A sample of the axis's line, which makes the rates table the chart's legend. */
export function renderLineSample(axis: Axis): Html {
  return html`<svg class="line-sample" viewBox="0 0 22 8">
    ${renderAxisLine(axis, 'M1.5 4h19')}
  </svg>`;
}

export function renderRateChart(rates: Rates): Html {
  const { maxRate, ticks } = calculateRateScale(
    Math.max(
      ...AXES.map(axis => calculateFullStickRate(rates.rateType, rates[axis])),
    ),
  );
  const gridLines = ticks.map(tick => {
    const y = PLOT.height * (1 - tick / maxRate);
    return html`<path class="grid" d="M0 ${y}H${PLOT.width}" />
      <text x="-6" y="${y + 3.5}" text-anchor="end">${tick}</text>`;
  });
  const stickLabels = STICK_TICKS.map(({ label, deflection, anchor }) => {
    const x = deflection * PLOT.width;
    const y = PLOT.height + 15;
    return html`<text x="${x}" y="${y}" text-anchor="${anchor}"
      >${label}</text
    >`;
  });
  const curves = AXES.map(axis =>
    renderAxisLine(
      axis,
      buildCurvePath(rates.rateType, rates[axis], { ...PLOT, maxRate }),
    ),
  );
  return html`<svg class="chart" viewBox="${VIEW_BOX}">
    <text x="0" y="-9">Rotation rate, °/s</text>
    ${gridLines} ${stickLabels} ${curves}
  </svg>`;
}
