import { Button } from "@/components/ui/Button";
import { useSpeakToggle } from "@/hooks/useSpeech";
import { t } from "@/i18n";

/** Speaks `text` in the learner's voice, and stops it. Other props go to `Button`. */
export function ListenButton({ text, messageId, isVerbatim, ...buttonProps }) {
  const { isSpeaking, toggleSpeech } = useSpeakToggle(messageId);
  return (
    <Button
      {...buttonProps}
      icon={isSpeaking ? "stop" : "play"}
      label={t(isSpeaking ? "voices.stop" : "voices.listen")}
      onPress={() => toggleSpeech(text, { isVerbatim })}
    />
  );
}
