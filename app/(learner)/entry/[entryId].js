import { useLocalSearchParams } from "expo-router";

import { EntryEditor } from "@/components/scrapbook/EntryEditor";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function EditEntryScreen() {
  const { entryId } = useLocalSearchParams();
  const { scrapbook } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(() => scrapbook.findEntry(learner.id, entryId), entryId);
  return <RecordScreen query={query}>{(entry) => <EntryEditor entry={entry} />}</RecordScreen>;
}
