import JSZip from "jszip";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Exports a learner and returns the bytes that the share sheet received. */
export async function exportToBytes({ adapters, services }, learnerId, options) {
  await services.transfer.exportLearner(learnerId, options);
  return adapters.sharing.sharedFiles.pop().bytes;
}

export function pickBytes({ adapters, services }, bytes) {
  adapters.documents.nextDocument = { name: "learner.zip", bytes };
  return services.transfer.pickLearnerFile();
}

/** Picks `bytes` as a file, confirms the import, and returns the new learner. */
export async function importBytes(device, bytes) {
  return device.services.transfer.importLearner(await pickBytes(device, bytes));
}

/** Returns a copy of an export that `edit(document, zip)` has changed in place. */
export async function editExport(bytes, edit) {
  const zip = await JSZip.loadAsync(bytes);
  const document = JSON.parse(await zip.file("learner.json").async("string"));
  edit(document, zip);
  return zip.file("learner.json", JSON.stringify(document)).generateAsync({ type: "uint8array" });
}

/** Returns every row of every table in the schema, whether or not the export knows the table. */
export async function readAllTables({ services: { database } }) {
  const names = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const tables = {};
  for (const { name } of names) {
    tables[name] = await database.getAll(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return tables;
}

/** Returns all that a device stores: its tables, and the bytes of its files by uri. */
export async function readDeviceState(device) {
  const files = [...device.adapters.files.bytesByUri].map(([uri, bytes]) => [uri, [...bytes]]);
  return { tables: await readAllTables(device), files: Object.fromEntries(files) };
}

/**
 * Returns the tables and photos of a device with each uuid replaced by a sequence number, so that
 * two devices compare equal exactly when their values and references match.
 */
export async function readStateWithoutIds(device) {
  const { tables, files } = await readDeviceState(device);
  const numbersById = new Map();
  function numberId(id) {
    if (!numbersById.has(id)) numbersById.set(id, numbersById.size);
    return `id-${numbersById.get(id)}`;
  }
  const photos = Object.entries(files).filter(([uri]) => uri.includes("/photos/"));
  const state = { tables, photos: Object.fromEntries(photos) };
  return JSON.parse(JSON.stringify(state).replace(UUID_PATTERN, numberId));
}
