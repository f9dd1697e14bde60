import { useState } from "react";

import { filterByStatus } from "@/domain/grading/gradebook";

import { useServices } from "./useApp";
import { useQuery } from "./useQuery";

/**
 * The attempts to mark, for `learnerId` or for all. One that is marked or voided stays listed
 * while the screen is open, so that it can be corrected.
 * @param {string} learnerId
 * @param {{ selectsFirst: boolean }} options Whether the first attempt is open by default.
 */
export function useMarkingQueue(learnerId, { selectsFirst }) {
  const { grading } = useServices();
  const [openedAt] = useState(() => new Date().toISOString());
  const [showsAllLearners, setShowsAllLearners] = useState(false);
  const [selectedId, selectAttempt] = useState(null);
  const query = useQuery(() => grading.listQueue(openedAt));

  const allAttempts = query.data ?? [];
  const attempts = allAttempts.filter(
    (attempt) => showsAllLearners || attempt.learnerId === learnerId,
  );
  const selectedAttempt =
    attempts.find(({ id }) => id === selectedId) ?? (selectsFirst ? attempts[0] : undefined);
  const selectedIndex = attempts.indexOf(selectedAttempt);
  const following = [...attempts.slice(selectedIndex + 1), ...attempts.slice(0, selectedIndex)];

  return {
    query,
    attempts,
    waitingCount: filterByStatus(attempts, "submitted").length,
    allWaitingCount: filterByStatus(allAttempts, "submitted").length,
    showsAllLearners,
    setShowsAllLearners,
    selectedAttempt,
    selectAttempt,
    nextAttempt: filterByStatus(following, "submitted")[0],
  };
}
