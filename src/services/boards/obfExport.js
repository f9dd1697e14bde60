import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { listPhotoPaths } from "@/domain/boards/grid";
import { writeObf } from "@/domain/boards/obf/writeObf";
import { ICON_VIEW_BOX, getIcon } from "@/theme/icons";
import { createFileName } from "@/utils/fileName";

const ICON_SIZE_PX = 256;
const ICON_LICENSE = {
  type: "Apache-2.0",
  copyright_notice_url: "https://www.apache.org/licenses/LICENSE-2.0",
  author_name: "Pictogrammers (Material Design Icons)",
  author_url: "https://pictogrammers.com/",
};

function createIconImage({ path, color }) {
  const size = `width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" viewBox="${ICON_VIEW_BOX}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><path d="${path}" fill="${color}"/></svg>`;
  return {
    content_type: "image/svg+xml",
    width: ICON_SIZE_PX,
    height: ICON_SIZE_PX,
    data: `data:image/svg+xml;base64,${toBase64(utf8fromStringLoose(svg))}`,
    license: ICON_LICENSE,
  };
}

function createCellImage(cell, base64ByPhotoPath) {
  const base64 = base64ByPhotoPath.get(cell.photoUri);
  if (base64) return { content_type: "image/jpeg", data: `data:image/jpeg;base64,${base64}` };
  const icon = getIcon(cell.iconKey);
  return icon ? createIconImage(icon) : null;
}

export function createObfExport({ photos, temporaryFiles }) {
  return {
    /**
     * Opens the share sheet with `board` as one .obf file that embeds its pictures.
     * @returns {Promise<{ missingPhotoCount: number }>}
     */
    async shareObf(board) {
      const photoPaths = listPhotoPaths(board);
      const base64ByPhotoPath = await photos.readPhotosAsBase64(photoPaths);
      const obf = writeObf(board, (cell) => createCellImage(cell, base64ByPhotoPath));
      const bytes = utf8fromStringLoose(JSON.stringify(obf, null, 2));
      const fileName = createFileName(board.name, "obf");
      await temporaryFiles.shareBytes(fileName, bytes, { mimeType: "application/json" });
      return { missingPhotoCount: photoPaths.length - base64ByPhotoPath.size };
    },
  };
}
