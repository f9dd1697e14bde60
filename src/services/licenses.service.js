/**
 * Loads the works that the app includes, which scripts/assets/licenses.js lists.
 * @returns {Promise<{ name: string, version: ?string, license: string, text: string }[]>}
 */
export async function loadLicenses() {
  const { default: list } = await import("../../assets/generated/licenses.json");
  return list.works.map(({ textIndex, ...work }) => ({ ...work, text: list.texts[textIndex] }));
}
