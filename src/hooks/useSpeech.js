import { useSyncExternalStore } from "react";

import { useServices } from "./useApp";

/** Subscribes to the part of the speech status that `selector` returns. */
export function useSpeechStatus(selector) {
  const { speech } = useServices();
  return useSyncExternalStore(speech.subscribe, () => selector(speech.getStatus()));
}

/** The state and action of a control that speaks a text, and stops it while it is speaking. */
export function useSpeakToggle(messageId) {
  const { speech } = useServices();
  const isSpeaking = useSpeechStatus((status) => status.speakingMessageId === messageId);
  const toggleSpeech = (text, options) =>
    isSpeaking ? speech.stopSpeech() : speech.speakMessage(text, { ...options, messageId });
  return { isSpeaking, toggleSpeech };
}
