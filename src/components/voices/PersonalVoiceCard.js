import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { useAction } from "@/hooks/useAction";
import { useStores, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

import { VoiceRow } from "./VoiceRow";

/** Lists the Personal Voices, or says why there are none. `status` is the system's permission. */
export function PersonalVoiceCard({ options, status }) {
  const { requestPersonalVoice } = useStores().voices.getState();
  const { showError } = useToast();
  const [requestPermission, isRequesting] = useAction(requestPersonalVoice, showError);
  const note = options.length === 0 ? t(`voices.personal.${status}`) : null;
  return (
    <SectionCard title={t("voices.personal.title")} description={note}>
      {options.map((option) => (
        <VoiceRow key={option.voiceId} option={option} />
      ))}
      {status === "undetermined" && (
        <Button
          icon="person-circle-outline"
          label={t("voices.personal.allow")}
          isBusy={isRequesting}
          onPress={requestPermission}
          style={styles.button}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
});
