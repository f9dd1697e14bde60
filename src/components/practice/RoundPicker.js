import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { CardProgress } from "@/components/exercise/CardProgress";
import { ExerciseCard } from "@/components/exercise/ExerciseCard";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { CardGrid } from "@/components/ui/CardGrid";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Column } from "@/components/ui/Flex";
import { ROUND_LENGTH } from "@/domain/practice/round";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices } from "@/hooks/useApp";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";

import { NewPromptSetButton, PracticeHeader } from "./PracticeHeader";

const TIER_WORDS_ID = "tier-words";

function RoundCard({ choice, round, onPress }) {
  const { setId, title, description, badgeText } = choice;
  const statusText =
    round && t("practice.position", { number: round.itemIndex + 1, total: ROUND_LENGTH });
  return (
    <ExerciseCard
      icon={setId ? "heart" : "barbell"}
      accent="practice"
      title={title}
      description={description}
      badge={<Badge accent="practice" label={badgeText} />}
      statusText={statusText}
      editHref={setId && `/edit-prompts?setId=${setId}`}
      onPress={onPress}
    >
      {round ? (
        <CardProgress
          accent="practice"
          fraction={round.itemIndex / ROUND_LENGTH}
          text={statusText}
        />
      ) : (
        <Badge icon="play" label={t("practice.start")} />
      )}
    </ExerciseCard>
  );
}

function listSections(learner, promptSets) {
  const tierWords = {
    id: TIER_WORDS_ID,
    setId: null,
    title: t("practice.tierWords.title"),
    description: t("practice.tierWords.text"),
    badgeText: t("common.tier", { tier: learner.tier }),
  };
  const setChoices = promptSets.map(({ id, name, items }) => ({
    id,
    setId: id,
    title: name,
    description: items.join(", "),
    badgeText: t("practice.itemCount", { count: items.length }),
  }));
  return [{ items: [tierWords] }, { title: t("practice.myPrompts"), items: setChoices }];
}

/** Starts a round from the learner's tier or a prompt set, or resumes `unfinishedRound`. */
export function RoundPicker({ promptSets, unfinishedRound }) {
  const router = useRouter();
  const { practice } = useServices();
  const learner = useLearner();
  const colors = useColors();
  const [pendingChoice, setPendingChoice] = useState(null);
  const hasWork = unfinishedRound && (unfinishedRound.itemIndex > 0 || unfinishedRound.text !== "");
  const getResumableRound = ({ setId }) =>
    hasWork && unfinishedRound.setId === setId ? unfinishedRound : undefined;

  const [startRound] = useAction(async ({ setId }) => {
    setPendingChoice(null);
    await practice.startRound(learner, setId);
    router.navigate("/round");
  });

  function openChoice(choice) {
    if (getResumableRound(choice)) router.navigate("/round");
    else if (hasWork) setPendingChoice(choice);
    else startRound(choice);
  }

  const footer = (
    <Column style={styles.footer}>
      {promptSets.length === 0 && (
        <AppText color={colors.secondaryText}>
          {t("practice.noSets", { name: learner.name })}
        </AppText>
      )}
      <NewPromptSetButton />
    </Column>
  );
  return (
    <>
      <CardGrid
        sections={listSections(learner, promptSets)}
        renderItem={(choice) => (
          <RoundCard
            choice={choice}
            round={getResumableRound(choice)}
            onPress={() => openChoice(choice)}
          />
        )}
        ListHeaderComponent={<PracticeHeader />}
        ListFooterComponent={footer}
      />
      {pendingChoice && (
        <ConfirmDialog
          title={t("practice.replace.title")}
          text={t("practice.replace.text", {
            name: unfinishedRound.setName ?? t("practice.tierWords.title"),
          })}
          confirmLabel={t("practice.replace.confirm")}
          onConfirm={() => startRound(pendingChoice)}
          onCancel={() => setPendingChoice(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "flex-start", maxWidth: 560 },
});
