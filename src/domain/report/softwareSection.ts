import type { Drone } from '../drone/drone';
import { formatPwmSetting } from '../drone/fieldRows';
import { FIELD_LABELS, formatFirmware } from '../drone/labels';
import { areDefaultRates, type Rates } from '../rates/rates';
import { buildRateTable } from '../rates/rateTable';
import { THROTTLE_EXPO_COLUMN } from '../rates/rateTypes';
import { formatRateValue } from '../rates/rateValues';
import { renderFieldRow } from './commonParts';
import { html, type Html } from './html';
import { renderLineSample, renderRateChart } from './rateChart';

function renderFirmware(label: string, firmware: string, detail: string): Html {
  return html`<div class="firmware">
    <div class="muted">${label}</div>
    <strong>${firmware}</strong>
    <div>${detail}</div>
  </div>`;
}

function renderRateTable(rates: Rates): Html {
  const { columnLabels, rows } = buildRateTable(rates);
  return html`<table class="rates">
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
    </tbody>
  </table>`;
}

export function renderSoftwareSection(drone: Drone): Html {
  const { software, rates } = drone;
  const pwmSetting = formatPwmSetting(drone);
  return html`<section class="card software">
    <div class="columns">
      <div class="wide">
        <div class="columns">
          ${renderFirmware(
            FIELD_LABELS.fcFirmware,
            formatFirmware(software.fcFirmware, software.fcVersion),
            software.fcTarget,
          )}
          ${renderFirmware(
            FIELD_LABELS.escFirmware,
            formatFirmware(software.escFirmware, software.escVersion),
            pwmSetting && `${pwmSetting} PWM`,
          )}
        </div>
        <h2>
          Rates <span class="badge">${rates.rateType}</span>
          ${areDefaultRates(rates) && html`<span class="badge">Default</span>`}
        </h2>
        ${renderRateTable(rates)}
        ${renderFieldRow({
          label: FIELD_LABELS.throttleExpo,
          value: formatRateValue(rates.throttleExpo, THROTTLE_EXPO_COLUMN),
        })}
      </div>
      <div class="narrow">${renderRateChart(rates)}</div>
    </div>
  </section>`;
}
