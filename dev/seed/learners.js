const PROFILES = [
  { name: "Amara", tier: 3, avatarColor: "plum" },
  { name: "Diego", tier: 2, avatarColor: "green" },
  { name: "Jun", tier: 1, avatarColor: "amber" },
  { name: "Noor", tier: 2, avatarColor: "teal" },
  { name: "Sam", tier: 2, avatarColor: "indigo" },
];

const SCRAPBOOK_TEXTS = [
  "PLEASE GIVE ME TIME TO FINISH MY WORD.",
  "THE HALL IS TOO LOUD AT LUNCH.",
  "I WANT TO LEARN ABOUT VOLCANOES.",
  "RAIN ON THE BUS WINDOW WRITES ITS OWN LETTERS. I READ THEM ALL THE WAY TO SCHOOL AND NOBODY KNOWS THAT I AM READING. ONE DAY I WILL WRITE THEM DOWN IN A BOOK.",
  "HAPPY BIRTHDAY GRANDMA!",
];

/** Sam keeps the default settings. Noor has the high-contrast stencil, and Jun has no data. */
export async function seedLearners({ learners, scrapbook }) {
  const learnersByName = {};
  for (const profile of PROFILES) {
    learnersByName[profile.name] = await learners.createLearner(profile);
  }
  const { Sam, Noor } = learnersByName;
  for (const text of SCRAPBOOK_TEXTS) await scrapbook.addEntry(Sam.id, text);
  await learners.saveSettings(Noor.id, { highContrast: true, sentenceCase: true });
  await learners.saveDraft(Noor.id, { layoutId: "stencil" });
  return learnersByName;
}
