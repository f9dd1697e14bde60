import { createHiddenFrame } from "./page";

export function createSharing(blobStore) {
  return {
    /** Saves the file as a browser download. */
    async shareFile(uri, { mimeType }) {
      const blob = new Blob([await blobStore.readBlob(uri)], { type: mimeType });
      const link = document.createElement("a");
      link.href = URL.createObjectURL(blob);
      link.download = decodeURIComponent(uri.split("/").at(-1));
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

export function createPrinter(inspector) {
  let frame = null;

  return {
    /** The latest document stays in the page, as `iframe#print-frame`. */
    async printHtml(html, { orientation = "portrait" } = {}) {
      frame?.remove();
      frame = Object.assign(createHiddenFrame("Print document"), { id: "print-frame" });
      frame.srcdoc = `${html}<style>@page { size: ${orientation}; }</style>`;
      const { contentWindow } = await new Promise((resolve) => {
        frame.addEventListener("load", ({ target }) => resolve(target), { once: true });
        document.body.append(frame);
      });
      inspector.recordPrint(html);
      contentWindow.print();
    },
  };
}
