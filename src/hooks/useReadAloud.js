import { useEffect } from "react";

import { useServices } from "./useApp";
import { useSpeakToggle } from "./useSpeech";

const MESSAGE_ID = "read-aloud";

/** The state and action of a Read aloud key. Reading stops when `text` changes or leaves the screen. */
export function useReadAloud(text) {
  const { speech } = useServices();
  const { isSpeaking, toggleSpeech } = useSpeakToggle(MESSAGE_ID);

  useEffect(
    () => () => {
      if (speech.getStatus().speakingMessageId === MESSAGE_ID) speech.stopSpeech();
    },
    [speech, text],
  );

  return { isSpeaking, toggleReading: () => toggleSpeech(text) };
}
