import { useLocalSearchParams } from "expo-router";

import { LessonPlayer } from "@/components/lessons/LessonPlayer";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function LessonScreen() {
  const { lessonId } = useLocalSearchParams();
  const { lessons } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(() => lessons.openLesson(learner.id, lessonId), lessonId);
  return <RecordScreen query={query}>{(opened) => <LessonPlayer opened={opened} />}</RecordScreen>;
}
