import { randomBytes } from "node:crypto";
import os from "node:os";

import pg from "pg";

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://localhost:5432/postgres?sslmode=disable";

// pg defaults to $USER, which a container may not set; the Go server asks the operating system.
pg.defaults.user = os.userInfo().username;

export async function executeSql(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Returns the `url` of a uniquely named database that does not exist yet, and `drop` for it. */
export function reserveTemporaryDatabase() {
  const name = `letterlark_temporary_${randomBytes(6).toString("hex")}`;
  return {
    url: Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: name }).href,
    drop: () => executeSql(ADMIN_DATABASE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
