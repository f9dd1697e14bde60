import { Button } from "@/components/ui/Button";
import { useServices } from "@/hooks/useApp";
import { useSpeechStatus } from "@/hooks/useSpeech";
import { t } from "@/i18n";

/** Speaks `text` in the learner's voice, and stops it. Other props go to `Button`. */
export function ListenButton({ text, messageId, isVerbatim, ...buttonProps }) {
  const { speech } = useServices();
  const isSpeaking = useSpeechStatus((status) => status.speakingMessageId === messageId);
  const speakText = () => speech.speakMessage(text, { messageId, isVerbatim });
  return (
    <Button
      {...buttonProps}
      icon={isSpeaking ? "stop" : "play"}
      label={t(isSpeaking ? "voices.stop" : "voices.listen")}
      onPress={isSpeaking ? speech.stopSpeech : speakText}
    />
  );
}
