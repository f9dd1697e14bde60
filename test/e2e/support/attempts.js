import { buildMarkedAttempts } from "../../support/attempts";

/** Stores `count` marked attempts for a learner of the demo data, through the page's database. */
export function storeMarkedAttempts(page, learnerName, count) {
  return page.evaluate(
    async ({ name, attempts }) => {
      const connection = await window.preview.adapters.sqlite.openDatabase();
      const columns = Object.keys(attempts[0]);
      await connection.runAsync(
        `INSERT INTO attempts (learnerId, ${columns})
         SELECT learners.id, ${columns.map((column) => `value ->> '${column}'`)}
         FROM learners, json_each(?) WHERE name = ?`,
        [JSON.stringify(attempts), name],
      );
    },
    { name: learnerName, attempts: buildMarkedAttempts(count) },
  );
}
