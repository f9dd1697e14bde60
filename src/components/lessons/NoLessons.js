import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

import { NewLessonButton } from "./LessonListHeader";

/** Says why `filter` has no lessons, and offers the next step. */
export function NoLessons({ filter, onChangeFilter, sync }) {
  const reason = filter.tier === null ? filter.source : "tier";
  return (
    <EmptyState
      icon="book"
      accent="lessons"
      title={t(`lessons.empty.${reason}.title`, filter)}
      text={t(`lessons.empty.${reason}.text`)}
    >
      {reason === "feed" && (
        <Button
          variant="primary"
          accent="lessons"
          icon="cloud-download-outline"
          label={t("lessons.empty.feed.action")}
          isBusy={sync.isSyncing}
          onPress={sync.syncLessons}
        />
      )}
      {reason === "custom" && <NewLessonButton label={t("lessons.empty.custom.action")} />}
      {reason === "tier" && (
        <Button
          label={t("lessons.empty.tier.action")}
          onPress={() => onChangeFilter({ ...filter, tier: null })}
        />
      )}
    </EmptyState>
  );
}
