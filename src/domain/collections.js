/** Returns a Map from each value of `field` to the `records` that have it, in their order. */
export function groupByField(records, field) {
  const recordsByValue = new Map();
  for (const record of records) {
    if (!recordsByValue.has(record[field])) recordsByValue.set(record[field], []);
    recordsByValue.get(record[field]).push(record);
  }
  return recordsByValue;
}
