import { screen } from "@testing-library/react-native";

import { createDraft } from "@/domain/worksheets/draft";

import { addLearner, passGate, pressControl, startAsLearner } from "../support";

const DRAFT = createDraft({ title: "Water", questions: [{ prompt: "What falls?" }] });

/** Opens the copy sheet for Sam's worksheet. The learners in `ownerNames` have one like it. */
async function openCopySheet(ownerNames = []) {
  const { services, arranged: otherIds } = await startAsLearner({
    url: "/worksheets",
    async arrange({ services, learner }) {
      await services.worksheets.createWorksheet(learner.id, DRAFT);
      const learnerIds = [];
      for (const name of ["Ana", "Jun", "Noor"]) {
        const { id } = await addLearner(services, { name });
        if (ownerNames.includes(name)) await services.worksheets.createWorksheet(id, DRAFT);
        learnerIds.push(id);
      }
      return learnerIds;
    },
  });
  await passGate("More actions for Water");
  await pressControl("Copy to other learners");

  async function listWorksheetCounts() {
    const lists = await Promise.all(otherIds.map(services.worksheets.listWorksheets));
    return lists.map((list) => list.length);
  }
  return { listWorksheetCounts };
}

test("Everyone selects all other learners", async () => {
  const { listWorksheetCounts } = await openCopySheet();

  await pressControl("Everyone", "checkbox");
  await pressControl("Copy");

  expect(await listWorksheetCounts()).toEqual([1, 1, 1]);
});

test("a learner who has an item with the same name is labeled", async () => {
  await openCopySheet(["Jun"]);

  expect(screen.getByRole("checkbox", { name: "Jun" })).toHaveTextContent(/Already has one/);
});

test("selecting all gives nobody a second copy", async () => {
  const { listWorksheetCounts } = await openCopySheet(["Jun"]);

  await pressControl("Everyone who doesn’t have it", "checkbox");
  await pressControl("Copy");

  expect(await listWorksheetCounts()).toEqual([1, 1, 1]);
});
