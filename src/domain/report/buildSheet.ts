import type { Drone } from '../drone/drone';
import {
  listComponentRows,
  listGeneralRows,
  listKeyFigureRows,
  listPowerRows,
  type FieldRow,
} from '../drone/fieldRows';
import { CLASS_LABELS, FIELD_LABELS, SECTION_LABELS } from '../drone/labels';
import type { WeightUnit } from '../drone/weight';
import {
  renderFigures,
  renderMasthead,
  renderMultilineText,
  renderPicture,
  renderStatusBadge,
  renderValue,
} from './commonParts';
import { html, type Html } from './html';
import { renderLogbookSection } from './logbookSection';
import type { BuildSheet, Report } from './report';
import { renderSoftwareSection } from './softwareSection';

/** A longer name is set smaller, so that it fits beside the photo. */
const MAX_LARGE_NAME_LENGTH = 30;

/** The rows that the sheet shows beside the name. */
const TITLE_ROW_LABELS: string[] = [
  FIELD_LABELS.droneClass,
  FIELD_LABELS.status,
];

function renderTitle({ drone, photo }: BuildSheet, unit: WeightUnit): Html {
  const isLongName = drone.name.length > MAX_LARGE_NAME_LENGTH;
  return html`<div class="columns title">
    ${renderPicture(drone.droneClass, photo?.sheetImage)}
    <div class="stack">
      <div>
        <h1 class="${isLongName && 'compact'}">${drone.name}</h1>
        ${renderStatusBadge(drone.status)}
        <span class="badge">${CLASS_LABELS[drone.droneClass]}</span>
      </div>
      ${renderFigures(listKeyFigureRows(drone, unit))}
    </div>
  </div>`;
}

function renderFieldCard(title: string, rows: FieldRow[]): Html {
  return html`<section class="card fields">
    <h2>${title}</h2>
    ${rows.map(
      ({ label, value }) =>
        html`<div class="field">
          <span class="muted">${label}</span>
          <strong>${renderValue(value)}</strong>
        </div>`,
    )}
  </section>`;
}

function renderHardware(drone: Drone): Html {
  const specificationRows = listGeneralRows(drone).filter(
    ({ label }) => !TITLE_ROW_LABELS.includes(label),
  );
  return html`<div class="columns hardware">
    <div class="stack narrow">
      ${renderFieldCard('Specification', specificationRows)}
      ${renderFieldCard(SECTION_LABELS.power, listPowerRows(drone))}
    </div>
    <div class="stack wide">
      ${renderFieldCard(SECTION_LABELS.components, listComponentRows(drone))}
    </div>
  </div>`;
}

function renderNotes(notes: string): Html {
  return html`<section class="notes">
    <h2>${SECTION_LABELS.notes}</h2>
    ${renderMultilineText(notes)}
  </section>`;
}

export function renderBuildSheet(
  sheet: BuildSheet,
  sheetNumber: number,
  { sheets, options, date }: Report,
): Html {
  const { drone, logbook } = sheet;
  const title =
    sheets.length > 1
      ? `Build sheet ${sheetNumber} of ${sheets.length}`
      : 'Build sheet';
  const showsNotes = options.includesNotes && drone.notes.trim() !== '';
  return html`<article>
    ${renderMasthead(title, date)} ${renderTitle(sheet, options.weightUnit)}
    ${renderHardware(drone)}
    ${options.includesSoftware && renderSoftwareSection(drone)}
    ${showsNotes && renderNotes(drone.notes)}
    ${logbook && renderLogbookSection(drone, logbook, date)}
  </article>`;
}
