import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { useAppStore, useLearner, useServices, useToast } from "@/hooks/useApp";
import { useSpeechStatus } from "@/hooks/useSpeech";
import { t } from "@/i18n";

function PreviewButton({ option: { voiceId, name } }) {
  const { speech } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();
  const messageId = `voice-preview:${voiceId}`;
  const isSpeaking = useSpeechStatus((status) => status.speakingMessageId === messageId);

  async function playPreview() {
    const sampleText = t("voices.sample", { name: learner.name });
    const wasSpoken = await speech.previewVoice(sampleText, { voiceId, messageId });
    if (!wasSpoken) showToast(t("voices.errors.previewFailed", { name }), { tone: "error" });
  }

  return (
    <Button
      isIconOnly
      icon={isSpeaking ? "stop" : "play"}
      label={t(isSpeaking ? "voices.stopListeningTo" : "voices.listenTo", { name })}
      onPress={isSpeaking ? speech.stopSpeech : playPreview}
    />
  );
}

/**
 * A voice that can be chosen and heard. `children` are further buttons.
 * @param {{ option: import("./voiceOptions").VoiceOption }} props
 */
export function VoiceRow({ option, children }) {
  const updateLearner = useAppStore("session", (session) => session.updateLearner);
  const { showSaveError } = useToast();
  const isSelected = useLearner().voiceId === option.voiceId;
  return (
    <Row gap="sm">
      <Column fills>
        <ListRow
          role="radio"
          icon={isSelected ? "radio-button-on" : "radio-button-off"}
          label={option.name}
          description={option.description}
          isSelected={isSelected}
          onPress={() => updateLearner({ voiceId: option.voiceId }).catch(showSaveError)}
        />
      </Column>
      {children}
      <PreviewButton option={option} />
    </Row>
  );
}
