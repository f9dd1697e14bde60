import { insertRows } from "./rows";

export function listVoices(executor) {
  return executor.getAll("SELECT * FROM voices ORDER BY name");
}

export async function replaceVoices(executor, voices) {
  await executor.run("DELETE FROM voices");
  const rows = voices.map(({ id, name, locale, description, sizeBytes }) => ({
    id,
    name,
    locale,
    description,
    sizeBytes,
  }));
  await insertRows(executor, "voices", rows);
}
