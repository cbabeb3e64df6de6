import type { Drone } from '../drone/drone';
import { formatPwmSetting, type FieldRow } from '../drone/fieldRows';
import { FIELD_LABELS, formatFirmware, SECTION_LABELS } from '../drone/labels';
import { areDefaultRates, type Rates } from '../rates/rates';
import { buildRateTable } from '../rates/rateTable';
import { THROTTLE_EXPO_COLUMN } from '../rates/rateTypes';
import { formatRateValue } from '../rates/rateValues';
import { renderValue } from './commonParts';
import { html, type Html } from './html';
import { renderLineSample, renderRateChart } from './rateChart';

function listFirmwareRows(drone: Drone): FieldRow[] {
  const { software } = drone;
  return [
    {
      label: FIELD_LABELS.fcFirmware,
      value: formatFirmware(software.fcFirmware, software.fcVersion),
    },
    { label: FIELD_LABELS.fcTarget, value: software.fcTarget },
    {
      label: FIELD_LABELS.escFirmware,
      value: formatFirmware(software.escFirmware, software.escVersion),
    },
    { label: FIELD_LABELS.escPwmKhz, value: formatPwmSetting(drone) },
  ];
}

function renderRateTable(rates: Rates): Html {
  const { columnLabels, rows } = buildRateTable(rates);
  const throttleExpo = formatRateValue(
    rates.throttleExpo,
    THROTTLE_EXPO_COLUMN,
  );
  return html`<table>
    <thead>
      <tr>
        <th></th>
        ${columnLabels.map(label => html`<th>${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ({ axis, label, cells }) =>
          html`<tr>
            <td class="${axis}">${renderLineSample(axis)}${label}</td>
            ${cells.map(cell => html`<td>${cell}</td>`)}
          </tr>`,
      )}
      <tr>
        <td class="muted" colspan="3">${FIELD_LABELS.throttleExpo}</td>
        <td>${throttleExpo}</td>
      </tr>
    </tbody>
  </table>`;
}

export function renderSoftwareSection(drone: Drone): Html {
  const { rates } = drone;
  return html`<section class="card columns firmware">
      <h2>${SECTION_LABELS.software}</h2>
      ${listFirmwareRows(drone).map(
        ({ label, value }) =>
          html`<div>
            <div class="muted">${label}</div>
            <strong>${renderValue(value)}</strong>
          </div>`,
      )}
    </section>
    <section class="card columns rates">
      <div class="wide">
        <h2>
          Rates <span class="badge">${rates.rateType}</span>
          ${areDefaultRates(rates) && html`<span class="badge">Default</span>`}
        </h2>
        ${renderRateTable(rates)}
      </div>
      <div class="narrow">${renderRateChart(rates)}</div>
    </section>`;
}
