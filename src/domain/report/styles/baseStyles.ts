import { html, type Html } from '../html';
import type { Paper } from '../paper';

/** Android takes its margins from this rule. Only Chromium-based web views print the page number. */
export function renderPageStyles({ width, height, margin }: Paper): Html {
  return html`<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        padding-top: 6pt;
        vertical-align: top;
        color: var(--muted);
        font: 7.5pt var(--fonts);
      }
    }
  </style>`;
}

/**
 * The app's light palette, and the parts that all sections share. The fonts are
 * the system's, because the phones print without waiting for an embedded font.
 * No text depends on a CSS background, which a phone may omit.
 */
export const BASE_STYLES = html`<style>
  :root {
    --foreground: #1a1d26;
    --muted: #5b6577;
    --outline: #ccd5e4;
    --divider: #e0e7f2;
    --inset: #f5f7fb;
    --accent: #0b5fe8;
    --accent-surface: #eaf3ff;
    --navy: #04205a;
    --fonts: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
  }
  body {
    /* The padding keeps the outer borders inside the printable area. */
    padding: 0 1px;
    color: var(--foreground);
    font: 9pt/1.3 var(--fonts);
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h2 {
    margin-bottom: 3pt;
    color: var(--navy);
    font-size: 11pt;
    page-break-after: avoid;
  }
  strong {
    font-weight: 600;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    border-bottom: 1px solid var(--divider);
    text-align: left;
  }
  th {
    border-color: var(--outline);
    color: var(--muted);
    font-size: 8pt;
    font-weight: 600;
    vertical-align: bottom;
  }
  tr,
  .card,
  .unbroken {
    page-break-inside: avoid;
  }
  svg,
  img {
    display: block;
    width: 100%;
  }
  .muted,
  .empty {
    color: var(--muted);
    font-weight: 400;
  }
  .ready,
  .pitch {
    color: #12753f;
  }
  .maintenance {
    color: #a34e00;
  }
  .building,
  .yaw {
    color: var(--accent);
  }
  .grounded,
  .roll {
    color: #c21f2b;
  }
  .retired {
    color: var(--muted);
  }
  .multiline {
    display: block;
    white-space: pre-wrap;
  }
  .columns,
  .stack {
    display: flex;
    gap: 8pt;
  }
  .stack {
    flex-direction: column;
  }
  .card,
  .figure {
    padding: 8pt 12pt 6pt;
    border: 1px solid var(--outline);
    border-radius: 10pt;
  }
  .masthead {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 12pt;
    padding-bottom: 5pt;
    border-bottom: 1.5pt solid var(--navy);
  }
  .wordmark {
    color: var(--navy);
    font-size: 13pt;
    font-weight: 800;
  }
  .badge {
    display: inline-block;
    padding: 1.5pt 7pt;
    border: 1px solid;
    border-radius: 9pt;
    font-size: 8pt;
    font-weight: 600;
    white-space: nowrap;
  }
  .field {
    display: flex;
    align-items: center;
    gap: 10pt;
    padding: 1.5pt 0;
  }
  .field + .field {
    border-top: 1px solid var(--divider);
  }
  .field > .muted {
    flex: none;
  }
  .field > strong {
    flex: 1;
    text-align: right;
  }
  .figure {
    flex: 1;
    padding: 8pt 4pt 8pt 10pt;
    background: var(--inset);
  }
  .figure > strong {
    display: block;
    font-size: 14pt;
    font-weight: 800;
  }
  .picture {
    flex: none;
    overflow: hidden;
    border: 1px solid var(--outline);
    background: var(--accent-surface);
  }
  .picture > img {
    height: 100%;
    object-fit: cover;
  }
  .picture > svg {
    height: 100%;
    padding: 4%;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .solid {
    fill: var(--accent);
    stroke: var(--accent);
  }
  .cutout {
    fill: var(--accent-surface);
    stroke: var(--accent-surface);
  }
</style>`;
