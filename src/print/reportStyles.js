import { LIGHT_COLORS } from "@/theme/colors";

import { html } from "./html";

const { text, secondaryText, hairline, controlBorder, accents } = LIGHT_COLORS;

// The layout is fluid and has no fills, because the print sheet chooses the paper and may omit them.
export const REPORT_STYLES = html`<style>
  @page {
    margin: 16mm 15mm;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      font: 9pt sans-serif;
    }
  }
  body {
    margin: 0;
    color: ${text};
    font:
      10.5pt/1.35 system-ui,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: end;
    gap: 16pt;
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${accents.board.line};
  }
  header > :last-child {
    flex: none;
    text-align: right;
  }
  h1 {
    margin: 0;
    font-size: 22pt;
    line-height: 1.15;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 13pt;
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  svg {
    width: 100%;
    height: auto;
  }
  .label {
    color: ${accents.board.text};
    font-weight: 600;
  }
  .note {
    color: ${secondaryText};
    font-size: 9pt;
  }
  .figures {
    display: flex;
    gap: 10pt;
    margin-top: 12pt;
  }
  .figures p {
    flex: 1;
    padding: 7pt 10pt;
    border: 1pt solid ${hairline};
    border-radius: 6pt;
  }
  .figures strong {
    display: block;
    font-size: 17pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2.5pt 0 2.5pt 14pt;
    text-align: left;
    vertical-align: top;
    white-space: nowrap;
  }
  th:first-child,
  td:first-child {
    width: 100%;
    padding-left: 0;
    white-space: pre-line;
  }
  th:last-child,
  .score {
    text-align: right;
  }
  th {
    color: ${secondaryText};
    font-size: 9pt;
    border-bottom: 1pt solid ${controlBorder};
  }
  thead .caption {
    padding-top: 16pt;
    color: ${text};
    font-size: 13pt;
    text-align: left;
    border: 0;
  }
  tbody {
    border-bottom: 0.5pt solid ${hairline};
  }
  tbody,
  tr,
  footer {
    break-inside: avoid;
  }
  .score {
    font-weight: 600;
  }
  .comment td:first-child {
    padding: 0 0 5pt 12pt;
    font-size: 9.5pt;
  }
  footer {
    margin-top: 14pt;
  }
  .signatures {
    display: flex;
    gap: 24pt;
    margin-top: 36pt;
  }
  .signatures p {
    flex: 1;
    padding-top: 3pt;
    border-top: 0.5pt solid ${controlBorder};
  }
  .signatures p:first-child {
    flex: 2;
  }
</style>`;
