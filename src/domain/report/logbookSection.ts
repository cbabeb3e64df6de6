import { formatDate, type CalendarDate } from '../dates';
import type { Drone } from '../drone/drone';
import { formatCount } from '../formatting';
import { formatEntryTitle } from '../logbook/entryLabels';
import type { LogEntry } from '../logbook/logEntry';
import { listFlightTotalRows } from '../logbook/logSummary';
import { renderFigures, renderMultilineText } from './commonParts';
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
  if (entries.length === 0) {
    return 'No entries yet.';
  }
  const entryCount = formatCount(entries.length, 'entry', 'entries');
  return isTruncated
    ? `The latest ${entryCount}. Older ones are not listed, but count in the totals.`
    : `${entryCount}, newest first.`;
}

export function renderLogbookSection(
  drone: Drone,
  logbook: ReportLogbook,
  date: CalendarDate,
): Html {
  const { summary, entries } = logbook;
  return html`<section class="logbook ${entries.length > 0 && 'new-page'}">
    <div class="unbroken">
      <h2>Logbook <span class="muted">· ${drone.name}</span></h2>
      ${renderFigures(listFlightTotalRows(drone, summary, date))}
      <p class="muted">${describeEntries(logbook)}</p>
    </div>
    ${entries.length > 0 && renderEntryTable(entries)}
  </section>`;
}
