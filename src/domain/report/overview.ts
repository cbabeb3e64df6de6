import { DRONE_RANGES, DRONE_STATUSES, type Drone } from '../drone/drone';
import {
  formatDroneSubtitle,
  formatOptionalQuantity,
} from '../drone/fieldRows';
import { FIELD_LABELS, formatFirmware, STATUS_LABELS } from '../drone/labels';
import { formatListWeight } from '../drone/weight';
import { countDronesByStatus } from '../fleet/fleetRows';
import { formatNumber, joinParts } from '../formatting';
import {
  renderMasthead,
  renderPicture,
  renderStatusBadge,
  renderValue,
} from './commonParts';
import { html, type Html } from './html';
import type { BuildSheet, Report } from './report';
import type { ReportOptions } from './reportOptions';

const TILE_WIDTH = 92;
const TILE_GAP = 6;

/** The summary is SVG, not CSS, so that its white text keeps its fill when backgrounds are not printed. */
function renderSummary(drones: Drone[]): Html {
  const counts = countDronesByStatus(drones);
  const headline = `${formatNumber(counts.ready)} of ${formatNumber(drones.length)} ready to fly`;
  const tiles = DRONE_STATUSES.map(
    (status, index) =>
      html`<g transform="translate(${18 + index * (TILE_WIDTH + TILE_GAP)} 68)">
        <rect width="${TILE_WIDTH}" height="46" rx="9" fill-opacity="0.14" />
        <text class="count" x="11" y="22">${formatNumber(counts[status])}</text>
        <text x="11" y="36">${STATUS_LABELS[status]}</text>
      </g>`,
  );
  return html`<svg class="summary" viewBox="0 0 520 132">
    <linearGradient id="summary-gradient" x2="1" y2="1">
      <stop stop-color="#04205a" />
      <stop stop-color="#0b4fc8" offset="1" />
    </linearGradient>
    <rect width="520" height="132" rx="16" fill="url(#summary-gradient)" />
    <text x="18" y="27">Fleet overview</text>
    <text class="headline" x="18" y="53">${headline}</text>
    ${tiles}
  </svg>`;
}

function renderDroneRow(
  { drone, photo }: BuildSheet,
  sheetNumber: number,
  options: ReportOptions,
): Html {
  const { power, software } = drone;
  const battery = joinParts([
    formatOptionalQuantity(power.cells, DRONE_RANGES.cells),
    formatOptionalQuantity(power.capacityMah, DRONE_RANGES.capacityMah),
  ]);
  const firmware = formatFirmware(software.fcFirmware, software.fcVersion);
  return html`<tr>
    <td class="muted">${sheetNumber}</td>
    <td>${renderPicture(drone.droneClass, photo?.thumbnail)}</td>
    <td>
      <strong>${drone.name}</strong>
      <div class="muted single-line">${formatDroneSubtitle(drone)}</div>
    </td>
    <td>${renderStatusBadge(drone.status)}</td>
    <td>${renderValue(formatListWeight(drone, options.weightUnit))}</td>
    <td>${renderValue(battery)}</td>
    ${options.includesSoftware && html`<td class="single-line">${firmware}</td>`}
  </tr>`;
}

export function renderOverview({ sheets, options, date }: Report): Html {
  return html`<section class="overview">
    ${renderMasthead('Fleet report', date)}
    ${renderSummary(sheets.map(({ drone }) => drone))}
    <table>
      <thead>
        <tr>
          <th style="width: 22pt">No.</th>
          <th style="width: 40pt">Drone</th>
          <th></th>
          <th style="width: 80pt">${FIELD_LABELS.status}</th>
          <th style="width: 60pt">Weight</th>
          <th style="width: 80pt">Battery</th>
          ${
            options.includesSoftware &&
            html`<th style="width: 94pt">${FIELD_LABELS.fcFirmware}</th>`
          }
        </tr>
      </thead>
      <tbody>
        ${sheets.map((sheet, index) => renderDroneRow(sheet, index + 1, options))}
      </tbody>
    </table>
  </section>`;
}
