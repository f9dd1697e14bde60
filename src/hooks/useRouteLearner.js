import { useLocalSearchParams } from "expo-router";

import { useLearner, useServices } from "./useApp";
import { useQuery } from "./useQuery";

/** Returns a query for the learner in the route's `learnerId`, by default the open learner. */
export function useRouteLearner() {
  const { learners } = useServices();
  const openLearner = useLearner();
  const { learnerId = openLearner.id } = useLocalSearchParams();
  const query = useQuery(() => learners.findLearner(learnerId), learnerId);
  return learnerId === openLearner.id ? { ...query, data: openLearner } : query;
}
