import { useRouter } from "expo-router";
import { useEffect } from "react";

import { BoardCard, BuiltInLayoutCard } from "@/components/boards/BoardCard";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { CardGrid } from "@/components/ui/CardGrid";
import { Column, Row } from "@/components/ui/Flex";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { BUILT_IN_LAYOUTS } from "@/domain/layouts";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useOpenBoardReview } from "@/hooks/useOpenBoardReview";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";

function useInterruptedEditRecovery(learnerId) {
  const { boards } = useServices();
  const { showError } = useToast();
  const openReview = useOpenBoardReview();
  const [recoverEdit] = useAction(async () => {
    const review = await boards.takeInterruptedEdit(learnerId);
    if (review) openReview(review);
  }, showError);
  useEffect(() => {
    recoverEdit();
  }, [recoverEdit]);
}

function ListHeader({ learner, isEmpty }) {
  const router = useRouter();
  return (
    <Column gap="lg">
      <Row wraps gap="sm">
        <Button
          variant="primary"
          icon="add"
          label={t("boards.list.new")}
          onPress={() => router.push("/boards/new")}
        />
        <Button
          icon="camera-outline"
          label={t("boards.list.scan")}
          onPress={() => router.push("/boards/scan")}
        />
        <Button
          icon="download-outline"
          label={t("boards.list.import")}
          onPress={() => router.push("/boards/import")}
        />
      </Row>
      {isEmpty && (
        <SectionCard
          title={t("boards.list.emptyTitle", { name: learner.name })}
          description={t("boards.list.emptyText")}
        />
      )}
    </Column>
  );
}

export default function BoardListScreen() {
  const { boards } = useServices();
  const learner = useLearner();
  const query = useQuery(() => boards.listBoards(learner.id), learner.id);
  useInterruptedEditRecovery(learner.id);

  const listSections = (ownBoards) =>
    [
      { title: t("boards.list.own", { name: learner.name }), items: ownBoards },
      { title: t("boards.list.builtIn"), items: Object.values(BUILT_IN_LAYOUTS) },
    ].filter((section) => section.items.length > 0);
  const renderItem = (item) =>
    item.pages ? (
      <BuiltInLayoutCard layout={item} />
    ) : (
      <BoardCard board={item} onChange={query.reload} />
    );

  return (
    <Screen
      header={<ScreenHeader icon="keypad" title={t("boards.title")} subtitle={learner.name} />}
    >
      <QueryResult query={query}>
        {(ownBoards) => (
          <CardGrid
            minCardWidth={240}
            initialNumToRender={3}
            sections={listSections(ownBoards)}
            renderItem={renderItem}
            ListHeaderComponent={<ListHeader learner={learner} isEmpty={ownBoards.length === 0} />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
