import { useRouter } from "expo-router";

import { NoLearners } from "@/components/learners/NoLearners";
import { AddLearnerTile, LearnerTile } from "@/components/learners/LearnerTiles";
import { PickerHeader, PrivacyNote } from "@/components/learners/PickerHeader";
import { CardGrid } from "@/components/ui/CardGrid";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { useAction } from "@/hooks/useAction";
import { useServices, useStores, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { useScreenSize } from "@/hooks/useScreenSize";

const ADD_TILE = { id: "add-learner" };

export default function LearnerPickerScreen() {
  const router = useRouter();
  const { session } = useStores();
  const { showError } = useToast();
  const { isPhone } = useScreenSize();
  const query = useQuery(useServices().learners.listLearners);

  const [openLearner] = useAction(async (learner) => {
    await session.getState().openLearner(learner.id);
    router.navigate("/board");
  }, showError);

  function renderTile(item) {
    if (item === ADD_TILE) return <AddLearnerTile />;
    return <LearnerTile learner={item} onPress={() => openLearner(item)} />;
  }

  return (
    <Screen>
      <QueryResult query={query}>
        {(learners) => (
          <CardGrid
            sections={learners.length > 0 ? [{ items: [...learners, ADD_TILE] }] : []}
            renderItem={renderTile}
            minCardWidth={isPhone ? 140 : 220}
            maxWidth={1048}
            ListHeaderComponent={<PickerHeader hasLearners={learners.length > 0} />}
            ListEmptyComponent={<NoLearners />}
            ListFooterComponent={<PrivacyNote />}
            ListFooterComponentStyle={{ marginTop: "auto" }}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
