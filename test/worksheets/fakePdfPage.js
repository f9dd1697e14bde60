import { startBridgePage } from "../fakes/bridgePage";

/** Returns a recognition result without frames, one line for each of `texts`. */
export function buildRecognitionResult(...texts) {
  return { lines: texts.map((text) => ({ text, frame: null, words: [] })) };
}

/**
 * Returns handlers that stand in for the pdf.js page; browser tests run the real one.
 * @param {{ lines?: string[], imageCoverage?: number, isStalled?: boolean }[]} pages
 */
export function createPdfHandlers(pages) {
  return {
    openDocument: () => ({ pageCount: pages.length }),
    renderPage: () => ({ jpegBase64: "/9j/2Q==" }),
    readPage({ pageNumber }) {
      const { lines = [], imageCoverage = 0, isStalled } = pages[pageNumber - 1];
      if (isStalled) return new Promise(() => {});
      const fragments = lines.map((text, index) => ({
        text,
        left: 0,
        right: 99,
        middle: index * 12,
        height: 10,
      }));
      return { fragments, rules: [], imageCoverage };
    },
  };
}

/** Serves `handlers` in each page that `webViews` opens, in place of the app's WebView host. */
export function servePages(webViews, handlers) {
  webViews.subscribe(() => {
    for (const { hostRef, hostProps } of webViews.getPages()) {
      hostRef.current ??= { postMessage: startBridgePage(handlers, hostProps.onMessage) };
    }
  });
}
