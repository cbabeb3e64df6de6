import { formatDate, type CalendarDate } from '../dates';
import { AIRFRAME_VIEW_BOX, AIRFRAMES } from '../drone/airframes';
import type { DroneClass, DroneStatus } from '../drone/drone';
import type { FieldRow } from '../drone/fieldRows';
import { STATUS_LABELS } from '../drone/labels';
import { EMPTY_VALUE, joinParts } from '../formatting';
import { html, type Html } from './html';

export function renderMasthead(title: string, date: CalendarDate): Html {
  return html`<header class="masthead">
    <span class="wordmark">Quadbay</span>
    <span class="muted">${joinParts([title, formatDate(date)])}</span>
  </header>`;
}

export function renderValue(value: string | null): Html {
  return value
    ? html`${value}`
    : html`<span class="empty">${EMPTY_VALUE}</span>`;
}

/** Preserves the line breaks and the indentation of text. */
export function renderMultilineText(text: string): Html {
  return html`<span class="multiline" dir="auto">${text.trimEnd()}</span>`;
}

export function renderStatusBadge(status: DroneStatus): Html {
  return html`<span class="badge ${status}">${STATUS_LABELS[status]}</span>`;
}

export function renderFigures(rows: FieldRow[]): Html {
  return html`<div class="columns figures">
    ${rows.map(
      ({ label, value }) =>
        html`<div class="figure">
          <strong>${renderValue(value)}</strong>
          <span class="muted">${label}</span>
        </div>`,
    )}
  </div>`;
}

function renderAirframe(droneClass: DroneClass): Html {
  return html`<svg viewBox="${AIRFRAME_VIEW_BOX}">
    ${AIRFRAMES[droneClass].map(
      layer =>
        html`<path
          class="${layer.isCutout ? 'cutout' : 'solid'}"
          d="${layer.path}"
          fill-opacity="${layer.fillOpacity}"
          stroke-opacity="${layer.strokeOpacity}"
          stroke-width="${layer.strokeWidth}"
        />`,
    )}
  </svg>`;
}

/** Draws the airframe of droneClass when jpegBase64 is undefined. */
export function renderPicture(
  droneClass: DroneClass,
  jpegBase64: string | undefined,
): Html {
  return html`<div class="picture">
    ${
      jpegBase64 === undefined
        ? renderAirframe(droneClass)
        : html`<img alt="" src="data:image/jpeg;base64,${jpegBase64}" />`
    }
  </div>`;
}
