import { useState } from "react";

import { HomeHeader } from "@/components/home/HomeHeader";
import { LessonCard } from "@/components/lessons/LessonCard";
import { LessonListHeader } from "@/components/lessons/LessonListHeader";
import { NoLessons } from "@/components/lessons/NoLessons";
import { CardGrid } from "@/components/ui/CardGrid";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { groupByField } from "@/domain/collections";
import { useLearner, useServices } from "@/hooks/useApp";
import { useLessonSync } from "@/hooks/useLessonSync";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useScreenSize } from "@/hooks/useScreenSize";
import { formatRelativeDay } from "@/i18n/dates";

/** Groups `lessons`, which are sorted by date, into one section for each date. */
function groupByDate(lessons) {
  return [...groupByField(lessons, "date")].map(([date, items]) => ({
    title: formatRelativeDay(date),
    items,
  }));
}

export default function LessonsScreen() {
  const { lessons } = useServices();
  const learner = useLearner();
  const { width } = useScreenSize();
  const [filter, setFilter] = useState({ source: "feed", tier: null });
  const query = usePagedQuery(
    (limit) => lessons.listLessons(learner.id, { ...filter, limit }),
    JSON.stringify(filter),
  );
  const sync = useLessonSync(query.reload);
  const items = query.data ?? [];
  const isFeed = filter.source === "feed";
  const controls = { filter, onChangeFilter: setFilter, sync };

  return (
    <Screen isTab header={<HomeHeader />}>
      <CardGrid
        testID="lesson-list"
        sections={isFeed ? groupByDate(items) : [{ items }]}
        renderItem={(lesson) => <LessonCard lesson={lesson} />}
        minCardWidth={width < 1000 ? 240 : 300}
        refreshing={sync.isSyncing}
        onRefresh={isFeed ? sync.syncLessons : query.reload}
        onEndReached={query.loadMore}
        ListHeaderComponent={<LessonListHeader {...controls} />}
        ListEmptyComponent={
          <QueryResult query={query}>{() => <NoLessons {...controls} />}</QueryResult>
        }
      />
    </Screen>
  );
}
