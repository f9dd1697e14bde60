// Table and column names come from the code and are quoted; values are always bound parameters.

const MAX_PARAMETER_COUNT = 4000;

function quoteIdentifier(name) {
  return `"${name.replaceAll('"', '""')}"`;
}

function toSqlValue(value) {
  return typeof value === "boolean" ? Number(value) : (value ?? null);
}

/** Inserts `rows`, which all have the keys of the first, in as few statements as possible. */
export async function insertRows(executor, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const columnList = columns.map(quoteIdentifier).join(", ");
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await executor.run(
      `INSERT INTO ${quoteIdentifier(table)} (${columnList})
       VALUES ${batch.map(() => placeholders).join(", ")}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

/** Sets the columns in `changes` on the rows that equal every column in `filter`. */
export function updateRows(executor, table, filter, changes) {
  const listAssignments = (record) =>
    Object.keys(record).map((column) => `${quoteIdentifier(column)} = ?`);
  return executor.run(
    `UPDATE ${quoteIdentifier(table)} SET ${listAssignments(changes).join(", ")}
     WHERE ${listAssignments(filter).join(" AND ")}`,
    [...Object.values(changes), ...Object.values(filter)].map(toSqlValue),
  );
}
