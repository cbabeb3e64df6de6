import { renderBuildSheet } from './buildSheet';
import { html } from './html';
import { renderOverview } from './overview';
import type { Paper } from './paper';
import type { Report } from './report';
import { BASE_STYLES, renderPageStyles } from './styles/baseStyles';
import { SECTION_STYLES } from './styles/sectionStyles';

/** Returns a self-contained document that can run no script and load no resource. */
export function buildReportHtml(report: Report, paper: Paper): string {
  const { sheets } = report;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="format-detection" content="telephone=no" />
        <title>Quadbay report</title>
        ${renderPageStyles(paper)} ${BASE_STYLES} ${SECTION_STYLES}
      </head>
      <body>
        ${sheets.length > 1 && renderOverview(report)}
        ${sheets.map((sheet, index) => renderBuildSheet(sheet, index + 1, report))}
      </body>
    </html>`.toString();
}
