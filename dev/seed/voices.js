const PRONUNCIATIONS = [
  { word: "Siobhan", spokenAs: "shivawn" },
  { word: "Mr. Nguyen", spokenAs: "mister win" },
  { word: "Joaquín", spokenAs: "wah keen" },
  { word: "Worcester", spokenAs: "wooster" },
];

export async function seedVoices({ pronunciations }, { Sam, Noor }) {
  for (const entry of PRONUNCIATIONS) await pronunciations.savePronunciation(Sam.id, entry);
  await pronunciations.savePronunciation(Noor.id, PRONUNCIATIONS[0]);
}
