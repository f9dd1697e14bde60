import { registerApp } from "@/registerApp";

import { createPreviewAdapters } from "./adapters";
import { createInspector } from "./adapters/inspector";
import { disableBrowserGestures, setTabIcon } from "./adapters/page";
import { seedDatabase } from "./seed";

/** Loads the sample data named by `?seed=`, and drops the parameter so that a reload keeps edits. */
async function applySeedParameter(adapters) {
  const url = new URL(window.location.href);
  const seedName = url.searchParams.get("seed");
  if (!seedName) return;
  await seedDatabase(adapters, seedName);
  url.searchParams.delete("seed");
  window.history.replaceState(null, "", url);
}

async function startPreview() {
  const inspector = createInspector();
  const adapters = createPreviewAdapters(inspector);
  window.preview = Object.assign(inspector, { adapters, files: adapters.files });

  disableBrowserGestures();
  setTabIcon();
  await applySeedParameter(adapters);
  // In a browser, registering the root component also renders it, so this may follow an await.
  registerApp(adapters);
}

startPreview();
