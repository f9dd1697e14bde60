import { Buffer } from "node:buffer";

import { PDFDocument, PDFHexString, StandardFonts } from "pdf-lib";

const LETTER_SIZE = [612, 792];
const FONT_SIZE = 12;
const LINE_HEIGHT = 18;

/**
 * Creates a PDF.
 * @param {{ columns?: string[][], png?: Uint8Array }[]} pages The lines of each column, or an image
 *   that fills the page. Lines are drawn bottom up, so that drawing order is not reading order.
 * @param {{ isEncrypted?: boolean }} [options] An encrypted file matches no password.
 */
export async function createPdf(pages, { isEncrypted } = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { columns = [], png } of pages) {
    const page = pdf.addPage(LETTER_SIZE);
    if (png) page.drawImage(await pdf.embedPng(png), page.getSize());
    columns.forEach((lines, columnIndex) => {
      for (const [rowIndex, text] of [...lines.entries()].reverse()) {
        const position = { x: 50 + columnIndex * 280, y: 750 - rowIndex * LINE_HEIGHT };
        page.drawText(text, { ...position, font, size: FONT_SIZE });
      }
    });
  }
  if (isEncrypted) {
    const hash = PDFHexString.of("ab".repeat(32));
    const { context } = pdf;
    context.trailerInfo.Encrypt = context.obj({
      Filter: "Standard",
      V: 1,
      R: 2,
      P: -4,
      O: hash,
      U: hash,
    });
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** Creates a worksheet of ten wrapped questions a page, with a running header and page numbers. */
export function createLongWorksheetPdf(pageCount) {
  const pages = Array.from({ length: pageCount }, (_, pageIndex) => {
    const questionLines = Array.from({ length: 10 }, (_, index) => {
      const number = pageIndex * 10 + index + 1;
      return [
        `${number}. A baker puts ${number} rolls on each of two trays and then sells all of the`,
        "rolls on one tray. How many rolls are left?",
        `Answer: ${number}`,
      ];
    });
    return { columns: [["Bakery Problems", "", ...questionLines.flat(), "", `${pageIndex + 1}`]] };
  });
  return createPdf(pages);
}
