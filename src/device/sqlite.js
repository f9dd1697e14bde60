import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "letterlark.db";

export const sqlite = {
  // Without useNewConnection, a retry would share the cached connection that just failed.
  openDatabase: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
};
