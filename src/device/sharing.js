import { shareAsync } from "expo-sharing";

export const sharing = {
  /** Also resolves when the user cancels. iOS takes the type from the file's extension. */
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
};
