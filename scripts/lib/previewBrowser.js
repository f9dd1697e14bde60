import { chromium } from "@playwright/test";

import { startStaticPreview } from "../../dev/server/previewServer";
import { CONTEXT_OPTIONS, getLaunchOptions } from "./chromium";

// tsx wraps named functions in a call to `__name`, also inside the callbacks of `page.evaluate`.
const NAME_HELPER_SCRIPT = "globalThis.__name = (target) => target;";

/**
 * Serves dev/dist and launches Chromium for the duration of `callback`, which receives
 * `openPage(contextOptions?)`. Each page has its own empty storage, and resolves "/" to the preview.
 * @param {{ port?: number }} [options] The default is PREVIEW_PORT, or else any free port.
 */
export async function withPreviewBrowser(
  callback,
  { port = Number(process.env.PREVIEW_PORT ?? 0) } = {},
) {
  const preview = await startStaticPreview({ port });
  let browser;
  try {
    browser = await chromium.launch(getLaunchOptions());
    async function openPage(contextOptions) {
      const options = { ...CONTEXT_OPTIONS, baseURL: preview.url, ...contextOptions };
      const context = await browser.newContext(options);
      await context.addInitScript(NAME_HELPER_SCRIPT);
      return context.newPage();
    }
    return await callback(openPage);
  } finally {
    await browser?.close();
    preview.stop();
  }
}
