import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const documents = {
  async pickDocument({ mimeTypes }) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    // Some Android document providers report no size.
    return { uri, name, sizeBytes: size ?? new File(uri).size };
  },
};
