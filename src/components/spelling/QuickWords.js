import { memo } from "react";

import { QUICK_WORD_IDS } from "@/domain/boardGeometry";
import { useServices } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ActionKey } from "./ActionKey";

const APPEARANCES = {
  yes: { icon: "checkmark-circle", accent: "success" },
  no: { icon: "close-circle", accent: "danger" },
  stop: { icon: "hand-left", accent: "warning" },
  break: { icon: "pause-circle", accent: "lessons" },
  help: { icon: "help-buoy", accent: "scrapbook" },
};

/** Keys that speak at once. They are never typed, checked or scored. */
export const QuickWords = memo(function QuickWords({ rects }) {
  const { speech } = useServices();
  return rects.map((rect, index) => {
    const id = QUICK_WORD_IDS[index];
    const label = t(`board.quickWords.${id}`);
    return (
      <ActionKey
        key={id}
        id={`quick-${id}`}
        label={label}
        rect={rect}
        tone="tinted"
        scanGroup="quickWords"
        {...APPEARANCES[id]}
        onSelect={() => speech.speakQuickWord(label)}
      />
    );
  });
});
