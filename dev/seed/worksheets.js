const SAM_WORKSHEETS = [
  {
    mode: "graded",
    text: `Parts of a Plant
      A plant takes in water through its roots. The stem carries the water up to the leaves, which use sunlight to make food.
      1. Which part takes in water? (roots)
      2. Which part carries water up? (stem)
      3. Leaves use ____ to make food. (sunlight)
      4. Which plant would you like to grow, and why?`,
  },
  {
    mode: "practice",
    text: `Adding to 20
      7 + 5 = 12
      9 + 6 = 15
      8 + 8 = 16
      13 + 4 = 17`,
  },
  {
    mode: "practice",
    text: `Ocean Animals
      1. Which animal has eight arms? a) seal b) octopus c) crab
      2. What do fish breathe with?
      3. Which animal carries a shell? a) turtle b) shark c) ray
      Answers: 1. b 2. gills 3. a`,
  },
];

export async function seedWorksheets({ worksheets, worksheetImport }, learnersByName) {
  for (const { mode, text } of SAM_WORKSHEETS) {
    const { draft } = worksheetImport.importPastedText(text);
    const { id, learnerId } = await worksheets.createWorksheet(learnersByName.Sam.id, {
      ...draft,
      mode,
    });
    await worksheets.copyWorksheet(learnerId, id, [learnersByName.Noor.id]);
  }
}
