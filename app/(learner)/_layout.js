import { Redirect, Stack } from "expo-router";

import { STACK_OPTIONS } from "@/components/shell/stackOptions";
import { useLearner } from "@/hooks/useApp";

export default function LearnerLayout() {
  const learner = useLearner();
  if (!learner) return <Redirect href="/" />;
  // The key discards every screen's state when the learner changes.
  return <Stack key={learner.id} screenOptions={STACK_OPTIONS} />;
}
