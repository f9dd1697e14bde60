import { LIGHT_COLORS } from "@/theme/colors";

import { CELL_BORDER_WIDTH, PAGE_SIZE, TITLE_FONT_SIZE } from "./boardPage";
import { html } from "./html";

const INK_COLOR = LIGHT_COLORS.text;

function createCellSvg({ rect, cornerRadius, photo, icon, fontSize, lines }, base64ByPhotoPath) {
  const photoBase64 = photo && base64ByPhotoPath.get(photo.path);
  // prettier-ignore
  return html`<g>
    <rect x="${rect.left}" y="${rect.top}" width="${rect.width}" height="${rect.height}"
      rx="${cornerRadius}" fill="none" stroke="${INK_COLOR}" stroke-width="${CELL_BORDER_WIDTH}" />
    ${photoBase64 && html`<image x="${photo.x}" y="${photo.y}" width="${photo.size}" height="${photo.size}"
      href="data:image/jpeg;base64,${photoBase64}" />`}
    ${icon && html`<path d="${icon.path}" fill="${icon.color}" transform="${icon.transform}" />`}
    ${lines.map(({ text, x, y }) =>
      html`<text x="${x}" y="${y}" font-size="${fontSize}" text-anchor="middle">${text}</text>`)}
  </g>`;
}

function createPageSvg({ title, cells }, base64ByPhotoPath) {
  return html`<svg viewBox="0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}" fill="${INK_COLOR}">
    <text x="1" y="${TITLE_FONT_SIZE}" font-size="${TITLE_FONT_SIZE}">${title}</text>
    ${cells.map((cell) => createCellSvg(cell, base64ByPhotoPath))}
  </svg>`;
}

/**
 * Returns a self-contained document with one landscape sheet per page. Pictures are embedded,
 * because the iOS print view cannot load files.
 * @param {object[]} pages The result of `describeBoardPages`.
 * @param {{ base64ByPhotoPath: Map<string, string>, fontBase64: string }} resources
 */
export function createBoardHtml(pages, { base64ByPhotoPath, fontBase64 }) {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${pages[0].title}</title>
          <style>
            @font-face {
              font-family: Board;
              font-weight: 700;
              src: url("data:font/ttf;base64,${fontBase64}");
            }
            @page {
              margin: 10mm;
            }
            body {
              margin: 0;
              font-family: Board, Verdana, sans-serif;
              font-weight: 700;
            }
            svg {
              display: block;
              width: 100%;
              break-inside: avoid;
            }
            svg + svg {
              break-before: page;
            }
          </style>
        </head>
        <body>
          ${pages.map((page) => createPageSvg(page, base64ByPhotoPath))}
        </body>
      </html>`,
  );
}
