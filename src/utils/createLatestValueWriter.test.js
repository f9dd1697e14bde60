import { createLatestValueWriter } from "./createLatestValueWriter";

test("writes the first value at once, and of the values that follow only the last", async () => {
  const write = jest.fn(async () => {});
  const writeLatest = createLatestValueWriter(write, jest.fn());

  await Promise.all(["C", "CA", "CAT"].map(writeLatest));

  expect(write.mock.calls).toEqual([["C"], ["CAT"]]);
});

test("reports a failed write and continues with the next value", async () => {
  const write = jest.fn(async () => {}).mockRejectedValueOnce(new Error("disk is full"));
  const onError = jest.fn();
  const writeLatest = createLatestValueWriter(write, onError);

  await Promise.all(["C", "CA"].map(writeLatest));

  expect(onError).toHaveBeenCalledTimes(1);
  expect(write).toHaveBeenLastCalledWith("CA");
});
