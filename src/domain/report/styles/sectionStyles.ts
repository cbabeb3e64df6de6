import { html } from '../html';

/**
 * Widths are relative and a full sheet leaves a tenth of a Letter page free,
 * because each web view has its own fonts and its own print scale.
 */
export const SECTION_STYLES = html`<style>
  .overview + article,
  article + article,
  .logbook {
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
  .overview td:last-child {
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
    height: calc(142pt + var(--extra-height) / 5);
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
  .firmware,
  .rates {
    margin-top: 8pt;
  }
  .field,
  .firmware,
  .rates {
    page-break-inside: avoid;
  }
  .fields {
    display: flex;
    flex: auto;
    flex-direction: column;
  }
  .field {
    display: flex;
    flex: auto;
    align-items: center;
    gap: 10pt;
    padding: calc(1.5pt + var(--extra-height) / 40) 0;
  }
  .field + .field {
    border-top: 1px solid var(--divider);
  }
  .field > .muted {
    flex: none;
    min-width: 54pt;
  }
  .field > strong {
    flex: 1;
  }
  .narrow .field > strong {
    text-align: right;
  }
  .firmware {
    padding-bottom: 8pt;
  }
  .firmware > h2 {
    flex: none;
    align-self: center;
    margin: 0 4pt 0 0;
  }
  .firmware > div {
    flex: auto;
    min-width: 72pt;
    padding-left: 8pt;
    border-left: 1px solid var(--divider);
  }
  /* The target is one long word, so the other values wrap first. */
  .firmware > div:nth-of-type(2) {
    flex-shrink: 0;
    max-width: 32%;
  }
  .rates {
    gap: 20pt;
  }
  .rates .badge {
    margin-left: 3pt;
    color: var(--foreground);
    vertical-align: 1pt;
  }
  .rates table {
    table-layout: auto;
    font-variant-numeric: tabular-nums;
    overflow-wrap: normal;
  }
  .rates th,
  .rates td {
    padding: 4pt 0;
    text-align: right;
  }
  .rates th {
    width: 20%;
    height: 24pt;
    padding-left: 3pt;
  }
  .rates td:not(.muted) {
    font-weight: 600;
  }
  .rates td:first-child {
    white-space: nowrap;
    text-align: left;
  }
  .rates h2 {
    margin: 0;
  }
  .rates tr:last-child td {
    border: 0;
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
  .notes {
    padding-top: 10pt;
  }
  .notes .multiline {
    line-height: 1.45;
  }
  .logbook .figures {
    margin: 6pt 0 8pt;
  }
  .logbook p {
    margin-bottom: 4pt;
  }
  .logbook td {
    vertical-align: top;
  }
</style>`;
