import { createServices } from "@/services";

import { seedBoards } from "./boards";
import { seedGrading } from "./grading";
import { seedLargeClassroom } from "./largeClassroom";
import { seedLearners } from "./learners";
import { seedLessons } from "./lessons";
import { seedVoices } from "./voices";
import { seedWorksheets } from "./worksheets";

// Each seeder takes `(services, learnersByName)` and adds one feature's sample data.
const DEMO_SEEDERS = [seedBoards, seedLessons, seedWorksheets, seedGrading, seedVoices];

async function seedDemo(services) {
  const learnersByName = await seedLearners(services);
  for (const seedFeature of DEMO_SEEDERS) await seedFeature(services, learnersByName);
}

const SEEDS = { demo: seedDemo, large: seedLargeClassroom };

/** Loads the sample data called `seedName`, unless the database already has a learner. */
export async function seedDatabase(adapters, seedName) {
  if (!Object.hasOwn(SEEDS, seedName)) {
    throw new RangeError(`seed must be one of ${Object.keys(SEEDS)}, received "${seedName}"`);
  }
  const services = createServices(adapters);
  const existingLearners = await services.learners.listLearners();
  if (existingLearners.length > 0) return;
  // This connection only seeds, so its hundreds of commits need not each reach the disk.
  await services.database.exec("PRAGMA synchronous = OFF");
  await SEEDS[seedName](services);
}
