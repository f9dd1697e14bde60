import { useRouter } from "expo-router";

import { CardProgress } from "@/components/exercise/CardProgress";
import { ExerciseCard } from "@/components/exercise/ExerciseCard";
import { Badge } from "@/components/ui/Badge";
import { getLessonStatus } from "@/domain/lessons/lesson";
import { t } from "@/i18n";

const STATUS_BADGES = {
  new: { accent: "board" },
  finished: { accent: "success", icon: "checkmark" },
  finishedWithHelp: { accent: "success", icon: "hand-left-outline" },
};

/** @param {{ lesson: object }} props A row of `lessons.listLessons`. */
export function LessonCard({ lesson }) {
  const { id, title, stepIndex, stepCount, wordCount } = lesson;
  const router = useRouter();
  const status = getLessonStatus(lesson);
  const tierText = t("common.tier", { tier: lesson.tier });
  const statusText =
    status === "started"
      ? t("lessons.step", { number: stepIndex + 1, total: stepCount })
      : t(`lessons.status.${status}`);
  const counts = [
    t("lessons.stepCount", { count: stepCount }),
    wordCount > 0 && t("lessons.wordCount", { count: wordCount }),
  ];

  return (
    <ExerciseCard
      icon="book"
      accent="lessons"
      title={title}
      description={counts.filter(Boolean).join(" · ")}
      badge={<Badge accent="lessons" label={tierText} />}
      statusText={`${tierText}. ${statusText}`}
      editHref={lesson.source === "custom" ? `/edit-lesson?lessonId=${id}` : undefined}
      previewHref={lesson.source === "feed" ? `/preview-lesson?lessonId=${id}` : undefined}
      onPress={() => router.navigate(`/lesson/${id}`)}
    >
      {status === "started" ? (
        <CardProgress accent="lessons" fraction={stepIndex / stepCount} text={statusText} />
      ) : (
        <Badge {...STATUS_BADGES[status]} label={statusText} />
      )}
    </ExerciseCard>
  );
}
