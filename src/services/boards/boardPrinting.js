import { createBoardHtml } from "@/print/boardHtml";

// Required on use, because Node scripts that create the services cannot load an asset.
const loadFontFile = () =>
  require("@expo-google-fonts/atkinson-hyperlegible-next/700Bold").AtkinsonHyperlegibleNext_700Bold;

export function createBoardPrinting({ adapters, photos, systemSheets }) {
  const { files, printer } = adapters;

  return {
    /** Opens the system's print sheet for `pages`, the result of `describeBoardPages`. */
    async printBoardPages(pages) {
      const photoPaths = pages
        .flatMap((page) => page.cells)
        .flatMap((cell) => cell.photo?.path ?? []);
      const source = createBoardHtml(pages, {
        base64ByPhotoPath: await photos.readPhotosAsBase64(photoPaths),
        fontBase64: await files.readBase64(await files.getAssetUri(loadFontFile())),
      });
      await systemSheets.present(() => printer.printHtml(source, { orientation: "landscape" }));
    },
  };
}
