import { useLocalSearchParams } from "expo-router";

import { PromptSetEditor } from "@/components/practice/PromptSetEditor";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

/** Edits the prompt set `setId`, or without it a new one. */
export default function EditPromptsScreen() {
  const { setId } = useLocalSearchParams();
  const { practice } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(async () =>
    setId ? practice.findPromptSet(learner.id, setId) : { name: "", items: [] },
  );
  return (
    <RecordScreen query={query}>
      {(promptSet) => <PromptSetEditor promptSet={promptSet} />}
    </RecordScreen>
  );
}
