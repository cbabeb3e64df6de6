import { html, type Html } from '../html';
import { LETTER, type Paper } from '../paper';

/**
 * Android takes its margins from the page rule. Only Chromium-based web views
 * print the page number. --extra-height is the paper's height beyond Letter's.
 */
export function renderPageStyles({ width, height, margin }: Paper): Html {
  return html`<style>
    :root {
      --extra-height: ${height - LETTER.height}pt;
    }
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
    --green: #12753f;
    --red: #c21f2b;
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
  tr {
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
  .roll {
    color: var(--red);
  }
  .pitch {
    color: var(--green);
  }
  .yaw {
    color: var(--accent);
  }
  .single-line {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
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
    padding: 2pt 7pt 1.5pt;
    border: 1px solid var(--outline);
    border-radius: 9pt;
    background: var(--inset);
    font-size: 8pt;
    font-weight: 600;
    white-space: nowrap;
  }
  .ready {
    border-color: #94c1a9;
    background: #e7f1ec;
    color: var(--green);
  }
  .maintenance {
    border-color: #d6af8c;
    background: #f9f0e8;
    color: #a34e00;
  }
  .building {
    border-color: #91b7f5;
    background: var(--accent-surface);
    color: var(--accent);
  }
  .grounded {
    border-color: #e49aa0;
    background: #f9e9ea;
    color: var(--red);
  }
  .retired {
    color: var(--muted);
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
