import { PDFDocument } from "pdf-lib";

import {
  buildPhotoBoardObf,
  chooseFile,
  importBoard,
  openBoardList,
  pressButton,
} from "../boards/browser";
import { buildObf } from "../boards/obfFiles";

import { expect, test } from "./support";

// An APP1 segment with Orientation 6 (rotate 90° clockwise) and a GPS directory.
const EXIF_SEGMENT = Buffer.from(
  [
    "ffe1 0040 457869660000 4d4d002a00000008",
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    "0001 0001 0002 00000002 4e000000 00000000",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** Returns a 1600×1200 image whose left half is red, and whose right half is transparent. */
function drawImage(page, mimeType) {
  return page.evaluate((type) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1600, height: 1200 });
    Object.assign(canvas.getContext("2d"), { fillStyle: "red" }).fillRect(0, 0, 800, 1200);
    return canvas.toDataURL(type);
  }, mimeType);
}

/** Returns an image's size, and the color of its top right pixel with each channel as 0 or 1. */
function inspectImage(page, uri) {
  return page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const channels = [...context.getImageData(image.width - 1, 0, 1, 1).data.slice(0, 3)];
    const topRightColor = channels.map((value) => Math.round(value / 255));
    return { width: image.width, height: image.height, topRightColor };
  }, uri);
}

async function inspectCellPhoto(page, col) {
  return inspectImage(
    page,
    await page.getByTestId(`key-slot-0-${col}`).locator("img").getAttribute("src"),
  );
}

async function printPreviewedBoard(page) {
  await page.getByRole("dialog").getByRole("button", { name: "Print" }).click();
  return (await page.waitForFunction(() => window.preview.printedHtml[0])).jsonValue();
}

async function countPrintedPages(page, html, format) {
  await page.goto("about:blank");
  await page.setContent(html);
  const path = test.info().outputPath(`${format}.pdf`);
  const pdf = await PDFDocument.load(await page.pdf({ format, landscape: true, path }));
  return pdf.getPageCount();
}

test.beforeEach(({ page }) => openBoardList(page));

test("a rotated photo is upright on screen and in print, at 512 px and without EXIF", async ({
  page,
}) => {
  const jpeg = Buffer.from((await drawImage(page, "image/jpeg")).split(",")[1], "base64");
  await pressButton(page, "New board");
  await page.getByRole("radio", { name: "Photo" }).click();
  await chooseFile(
    page,
    "Take photo",
    Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]),
  );

  const uprightPhoto = { width: 384, height: 512, topRightColor: [1, 0, 0] };
  expect(await inspectCellPhoto(page, 0)).toEqual(uprightPhoto);

  await pressButton(page, "Print");
  const [dataUri, base64] = (await printPreviewedBoard(page)).match(
    /data:image\/jpeg;base64,([^"]+)/,
  );
  expect(await inspectImage(page, dataUri)).toEqual(uprightPhoto);
  expect(Buffer.from(base64, "base64").includes("Exif")).toBe(false);
});

test("imported PNG and SVG symbols are drawn on white, and no URL in the file is requested", async ({
  page,
}) => {
  const url = new URL("/linked-symbol.png", page.url()).href;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><image href="${url}" width="9" height="9"/></svg>`;
  const images = [
    { id: "png", url, data: await drawImage(page, "image/png") },
    { id: "svg", data: `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}` },
    { id: "remote", url },
    { id: "corrupt", data: "data:image/png;base64,AAAA" },
  ];
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await importBoard(
    page,
    buildObf(
      images.map(({ id }) => ({ label: id, image_id: id })),
      { images },
    ),
  );

  expect(await inspectCellPhoto(page, 0)).toEqual({
    width: 512,
    height: 384,
    topRightColor: [1, 1, 1],
  });
  expect(await inspectCellPhoto(page, 1)).toMatchObject({ width: 512, height: 512 });
  await expect(page.getByText(/Add one for: “remote”.*opened for: “corrupt”/s)).toBeVisible();
  expect(requestedUrls).not.toContain(url);
});

test("a sparse 10×10 photo board prints on one A4 or Letter page", async ({ page }) => {
  await importBoard(
    page,
    buildPhotoBoardObf((index) => index % 9 === 0 || index % 11 === 0),
  );
  await pressButton(page, "Print");
  const html = await printPreviewedBoard(page);

  expect(await countPrintedPages(page, html, "A4")).toBe(1);
  expect(await countPrintedPages(page, html, "Letter")).toBe(1);
  await expect(page.locator("image")).toHaveCount(20);
});

test("the stencil prints on three pages", async ({ page }) => {
  await pressButton(page, "Print 3-Stencil");
  expect(await countPrintedPages(page, await printPreviewedBoard(page), "A4")).toBe(3);
});
