import { useRouter } from "expo-router";

import { StepperSetting } from "@/components/settings/SettingControls";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { SettingRow } from "@/components/ui/SettingRow";
import { parsePremiumVoiceId } from "@/domain/speech/voiceIds";
import { useAppStore, useLearner } from "@/hooks/useApp";
import { useSpeechStatus } from "@/hooks/useSpeech";
import { t } from "@/i18n";

import { ListenButton } from "./ListenButton";
import { createPremiumOption } from "./voiceOptions";

function formatRate(rate) {
  const percent = Math.round(rate * 100);
  return percent === 100 ? t("voices.rate.normal") : t("voices.rate.percent", { percent });
}

/** Describes the learner's choice, with a `note` when the default voice speaks in its place. */
function describeChoice({ voiceId, deviceOptions, premiumVoices, isUsingFallback }) {
  const premiumVoice = premiumVoices.find(({ id }) => id === parsePremiumVoiceId(voiceId));
  const option = premiumVoice
    ? createPremiumOption(premiumVoice)
    : deviceOptions.find((deviceOption) => deviceOption.voiceId === voiceId);
  if (!option) return { name: t("voices.current.missingName"), note: t("voices.current.missing") };
  if (premiumVoice?.state === "available") {
    return { ...option, note: t("voices.current.missingPremium", { voice: option.name }) };
  }
  return { ...option, note: isUsingFallback ? t("voices.current.fallback") : null };
}

export function CurrentVoiceCard({ deviceOptions, premiumVoices }) {
  const router = useRouter();
  const { name, voiceId } = useLearner();
  const isUsingFallback = useSpeechStatus((status) => status.isUsingFallback);
  const entryCount = useAppStore("pronunciations", (state) => state.entries?.length ?? 0);
  const choice = describeChoice({ voiceId, deviceOptions, premiumVoices, isUsingFallback });
  return (
    <SectionCard title={t("voices.current.title", { name })}>
      {choice.note && <Banner text={choice.note} />}
      <SettingRow title={choice.name} description={choice.description}>
        <ListenButton
          variant="primary"
          messageId="voice-sample"
          text={t("voices.sample", { name })}
        />
      </SettingRow>
      <StepperSetting name="speechRate" textKey="voices.rate" formatValue={formatRate} />
      <SettingRow
        title={t("voices.pronunciations.title")}
        description={t("voices.pronunciations.summary", { count: entryCount })}
      >
        <Button
          trailingIcon="chevron-forward"
          label={t("common.edit")}
          accessibilityLabel={t("voices.pronunciations.open")}
          onPress={() => router.push("/pronunciations")}
        />
      </SettingRow>
    </SectionCard>
  );
}
