import { createEditHistory, recordEdit, undoEdit } from "./editHistory";

test("undoEdit restores one edit at a time", () => {
  const history = recordEdit(recordEdit(createEditHistory("a"), "b"), "c");
  expect(undoEdit(history).present).toBe("b");
  expect(undoEdit(undoEdit(history)).present).toBe("a");
});

test("consecutive edits with one groupKey undo together", () => {
  const history = recordEdit(recordEdit(createEditHistory(""), "h", "label"), "hi", "label");
  expect(undoEdit(history).present).toBe("");
});
