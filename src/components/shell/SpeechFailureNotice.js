import { useEffect } from "react";

import { useToast } from "@/hooks/useApp";
import { useSpeechStatus } from "@/hooks/useSpeech";
import { t } from "@/i18n";

/** Tells the adult in the room when no voice on the device could speak. */
export function SpeechFailureNotice() {
  const { showToast } = useToast();
  const hasFailed = useSpeechStatus((status) => status.hasFailed);
  useEffect(() => {
    if (hasFailed) showToast(t("common.errors.speechFailed"), { tone: "error" });
  }, [hasFailed, showToast]);
  return null;
}
