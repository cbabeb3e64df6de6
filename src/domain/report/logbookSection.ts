import { formatDate, type CalendarDate } from '../dates';
import type { Drone } from '../drone/drone';
import { FIELD_LABELS } from '../drone/labels';
import { formatCount, formatNumber, joinParts } from '../formatting';
import { formatEntryTitle } from '../logbook/entryLabels';
import type { LogEntry } from '../logbook/logEntry';
import { listFlightTotalRows } from '../logbook/logSummary';
import {
  renderFigures,
  renderMasthead,
  renderMultilineText,
} from './commonParts';
import { html, type Html } from './html';
import type { ReportLogbook } from './report';

function renderEntryTable(entries: LogEntry[]): Html {
  return html`<table>
    <thead>
      <tr>
        <th style="width: 68pt">Date</th>
        <th style="width: 156pt">Entry</th>
        <th>Note</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map(
        entry =>
          html`<tr>
            <td class="muted">${formatDate(entry.date)}</td>
            <td><strong>${formatEntryTitle(entry)}</strong></td>
            <td>${renderMultilineText(entry.note)}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function describeEntries({ entries, isTruncated }: ReportLogbook): string {
  const entryCount = formatCount(entries.length, 'entry', 'entries');
  return isTruncated
    ? `The latest ${entryCount}. Older ones are not listed, but count in the totals.`
    : entryCount;
}

/** A logbook without entries is one line on the build sheet, not a page of its own. */
function renderEmptyLogbook({ startingPackCount }: Drone): Html {
  const startingCountText =
    startingPackCount !== null &&
    `${FIELD_LABELS.startingPackCount}: ${formatNumber(startingPackCount)}`;
  return html`<section class="notes">
    <h2>Logbook</h2>
    <p class="muted">${joinParts(['No entries yet', startingCountText])}</p>
  </section>`;
}

export function renderLogbookSection(
  drone: Drone,
  logbook: ReportLogbook,
  date: CalendarDate,
): Html {
  if (logbook.entries.length === 0) {
    return renderEmptyLogbook(drone);
  }
  return html`<section class="logbook">
    ${renderMasthead('Logbook', date)}
    <h1 class="compact">${drone.name}</h1>
    ${renderFigures(listFlightTotalRows(drone, logbook.summary))}
    <p class="muted">${describeEntries(logbook)}</p>
    ${renderEntryTable(logbook.entries)}
  </section>`;
}
