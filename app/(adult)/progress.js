import { ActivityCard } from "@/components/progress/ActivityCard";
import { ProgressOverview } from "@/components/progress/ProgressOverview";
import { CardGrid } from "@/components/ui/CardGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner, useServices } from "@/hooks/useApp";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";

export default function ProgressScreen() {
  const { progress } = useServices();
  const learner = useLearner();
  const overviewQuery = useQuery(() => progress.getOverview(learner.id));
  const historyQuery = usePagedQuery((limit) => progress.listActivities(learner.id, limit));

  const header = (
    <ScreenHeader
      icon="trending-up"
      accent="lessons"
      title={t("settings.sections.progress")}
      subtitle={learner.name}
    />
  );
  const overview = (
    <QueryResult query={overviewQuery}>
      {(data) => <ProgressOverview overview={data} />}
    </QueryResult>
  );
  const renderHistory = (activities) =>
    activities.length === 0 ? (
      <EmptyState
        icon="trending-up"
        accent="lessons"
        title={t("lessons.progress.emptyTitle")}
        text={t("lessons.progress.emptyText", { name: learner.name })}
      />
    ) : (
      <CardGrid
        tabIndex={0}
        sections={[{ title: t("lessons.progress.history"), items: activities }]}
        minCardWidth={440}
        renderItem={(activity) => <ActivityCard activity={activity} />}
        onEndReached={historyQuery.loadMore}
        ListHeaderComponent={overview}
      />
    );

  return (
    <Screen header={header}>
      <QueryResult query={historyQuery}>{renderHistory}</QueryResult>
    </Screen>
  );
}
