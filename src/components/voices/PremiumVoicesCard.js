import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Column } from "@/components/ui/Flex";
import { LoadingIndicator } from "@/components/ui/QueryResult";
import { useAction } from "@/hooks/useAction";
import { useAppStore, useServices, useStores, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

import { DownloadRow } from "./DownloadRow";
import { createPremiumOption } from "./voiceOptions";
import { VoiceRow } from "./VoiceRow";

function InstalledRow({ voice }) {
  const { voices } = useServices();
  const { removeVoice } = useStores().voices.getState();
  const { showError } = useToast();
  const [warningText, setWarningText] = useState(null);

  const [askToRemove] = useAction(async () => {
    const learnerNames = await voices.listLearnerNames(voice.id);
    const textKey = learnerNames.length > 0 ? "removeUsed" : "removeUnused";
    setWarningText(t(`voices.premium.${textKey}`, { learners: learnerNames.join(", ") }));
  }, showError);

  function confirmRemoval() {
    setWarningText(null);
    removeVoice(voice.id).catch(showError);
  }

  return (
    <VoiceRow option={createPremiumOption(voice)}>
      <Button
        isIconOnly
        variant="plain"
        icon="trash-outline"
        label={t("voices.premium.removeVoice", { name: voice.name })}
        onPress={askToRemove}
      />
      {warningText && (
        <ConfirmDialog
          isDestructive
          title={t("voices.premium.removeTitle", { name: voice.name })}
          text={warningText}
          confirmLabel={t("voices.premium.remove")}
          onConfirm={confirmRemoval}
          onCancel={() => setWarningText(null)}
        />
      )}
    </VoiceRow>
  );
}

export function PremiumVoicesCard({ voices }) {
  const { loadVoices } = useStores().voices.getState();
  const feedStatus = useAppStore("voices", (state) => state.feedStatus);
  const isEmpty = voices.length === 0;
  return (
    <SectionCard title={t("voices.premium.title")} description={t("voices.premium.description")}>
      {feedStatus === "failed" && (
        <Banner
          icon="cloud-offline-outline"
          title={t("voices.premium.offlineTitle")}
          text={t("voices.premium.offline")}
          action={{ label: t("common.tryAgain"), onPress: loadVoices }}
        />
      )}
      {isEmpty && feedStatus === "loading" && <LoadingIndicator />}
      {isEmpty && feedStatus === "idle" && <AppText>{t("voices.premium.empty")}</AppText>}
      {!isEmpty && (
        <Column gap="xs">
          {voices.map((voice) =>
            voice.state === "installed" ? (
              <InstalledRow key={voice.id} voice={voice} />
            ) : (
              <DownloadRow key={voice.id} voice={voice} />
            ),
          )}
        </Column>
      )}
    </SectionCard>
  );
}
