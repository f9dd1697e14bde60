import { useLocalSearchParams } from "expo-router";

import { LessonEditor } from "@/components/lessons/LessonEditor";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

/** Edits the custom lesson `lessonId`, or without it a new one. */
export default function EditLessonScreen() {
  const { lessonId } = useLocalSearchParams();
  const { customLessons } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(async () =>
    lessonId
      ? customLessons.findDraft(learner.id, lessonId)
      : { title: "", tier: learner.tier, steps: [{ kind: "read", text: "" }] },
  );
  return <RecordScreen query={query}>{(lesson) => <LessonEditor lesson={lesson} />}</RecordScreen>;
}
