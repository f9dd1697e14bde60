import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { QueryResult } from "@/components/ui/QueryResult";
import { SettingRow } from "@/components/ui/SettingRow";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { formatCount } from "@/i18n/numbers";

import { SwitchSetting } from "./SettingControls";

function LearnedWordsCard() {
  const { prediction } = useServices();
  const { showToast } = useToast();
  const { id: learnerId, name } = useLearner();
  const [isConfirming, setIsConfirming] = useState(false);
  const wordCountQuery = useQuery(() => prediction.countLearnedWords(learnerId), learnerId);

  const [clearLearnedWords, isClearing] = useAction(async () => {
    setIsConfirming(false);
    await prediction.clearLearnedWords(learnerId);
    await wordCountQuery.reload();
    showToast(t("prediction.learned.cleared"));
  });

  return (
    <SectionCard
      title={t("prediction.learned.title")}
      description={t("prediction.learned.description", { name })}
    >
      <QueryResult query={wordCountQuery}>
        {(count) => (
          <SettingRow
            title={t("prediction.learned.count", { count, number: formatCount(count) })}
            description={t("prediction.learned.privacy", { name })}
          >
            <Button
              label={t("prediction.learned.clear")}
              icon="trash-outline"
              accent="danger"
              isDisabled={count === 0}
              isBusy={isClearing}
              onPress={() => setIsConfirming(true)}
            />
          </SettingRow>
        )}
      </QueryResult>
      {isConfirming && (
        <ConfirmDialog
          title={t("prediction.confirmClear.title")}
          text={t("prediction.confirmClear.text", { name })}
          confirmLabel={t("prediction.confirmClear.confirm")}
          isDestructive
          onConfirm={clearLearnedWords}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SectionCard>
  );
}

export function PredictionSection() {
  return (
    <>
      <SectionCard title={t("settings.sections.prediction")}>
        <SwitchSetting name="wordPrediction" textKey="prediction.setting" />
      </SectionCard>
      <LearnedWordsCard />
    </>
  );
}
