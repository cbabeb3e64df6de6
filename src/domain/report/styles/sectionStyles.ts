import { html } from '../html';

/**
 * Widths are relative and a full sheet leaves a tenth of a Letter page free,
 * because each web view has its own fonts and its own print scale.
 */
export const SECTION_STYLES = html`<style>
  .overview + article,
  article + article,
  .new-page {
    page-break-before: always;
  }
  .summary {
    margin-bottom: 10pt;
    fill: #fff;
    font-size: 9.5px;
  }
  .summary .headline {
    font-size: 23px;
    font-weight: 800;
  }
  .summary .count {
    font-size: 17px;
    font-weight: 800;
  }
  .overview .picture {
    width: 32pt;
    height: 32pt;
    border-radius: 7pt;
  }
  .overview td > strong {
    font-size: 10pt;
  }
  .overview td:first-child,
  .overview th:first-child {
    padding-right: 0;
  }
  .narrow {
    flex: 0 0 42%;
  }
  .wide {
    flex: 1;
  }
  .title > .picture {
    width: 42%;
    height: 146pt;
    border-radius: 10pt;
  }
  .title > .stack {
    flex: 1;
    justify-content: space-between;
  }
  .title .stack > :first-child {
    padding: 6pt 0 0 4pt;
  }
  h1 {
    margin-bottom: 7pt;
    font-size: 24pt;
    font-weight: 800;
    line-height: 1.12;
  }
  h1.compact {
    font-size: 16pt;
  }
  .hardware,
  .software {
    margin-top: 8pt;
  }
  .fields {
    display: flex;
    flex: auto;
    flex-direction: column;
  }
  .fields > .field {
    flex: auto;
  }
  .hardware .wide .muted {
    width: 54pt;
  }
  .hardware .wide strong {
    text-align: left;
  }
  .software > .columns {
    align-items: center;
    gap: 20pt;
  }
  .software h2 {
    margin: 9pt 0 0;
  }
  .software .badge {
    margin-left: 3pt;
    color: var(--foreground);
    vertical-align: 1pt;
  }
  .firmware {
    flex: 1;
  }
  .firmware > strong {
    font-size: 11pt;
  }
  .rates th,
  .rates td {
    padding: 2pt 0;
    font-weight: 600;
    text-align: right;
  }
  .rates td:first-child {
    text-align: left;
  }
  .line-sample {
    display: inline-block;
    width: 17pt;
    height: 6pt;
    margin-right: 5pt;
  }
  .chart {
    fill: var(--muted);
    font-size: 10px;
  }
  .grid {
    stroke: var(--outline);
    stroke-width: 0.8;
  }
  .curve {
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .notes,
  .logbook {
    padding-top: 10pt;
  }
  .notes .multiline {
    line-height: 1.45;
  }
  .logbook .figures {
    margin: 6pt 0 8pt;
  }
  .logbook td {
    vertical-align: top;
  }
</style>`;
