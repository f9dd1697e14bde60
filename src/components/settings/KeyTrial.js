import { useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { KeyGrid } from "@/components/spelling/KeyGrid";
import { MessageBar } from "@/components/spelling/MessageBar";
import { Badge } from "@/components/ui/Badge";
import { SectionCard } from "@/components/ui/Card";
import { KeyScope } from "@/components/ui/KeyScope";
import { TRIAL_LAYOUT } from "@/domain/layouts";
import { splitIntoColumns, splitIntoRows } from "@/domain/rectangles";
import { useAppStore } from "@/hooks/useApp";
import { useComposer } from "@/hooks/useComposer";
import { useComposerActions } from "@/hooks/useComposerActions";
import { t } from "@/i18n";

const GAP = 10;

function arrangeTrial(width) {
  const isStacked = width < 480;
  const area = { left: 0, top: 0, width, height: isStacked ? 176 : 112 };
  const [grid, message] = isStacked
    ? splitIntoRows(area, [{ weight: 1 }, 68], GAP)
    : splitIntoColumns(area, [{ weight: 1 }, { weight: 1 }], GAP);
  return { height: area.height, grid, message, gap: GAP };
}

/** Three real keys and a message bar, for trying the settings with the learner. */
export function KeyTrial() {
  const isFocused = useIsFocused();
  const composer = useComposer();
  const actions = useComposerActions(composer);
  const droppedRepeatCount = useAppStore("keyInput", (state) => state.droppedRepeatCount);
  const [initialDroppedCount] = useState(droppedRepeatCount);
  const [width, setWidth] = useState(300);
  const geometry = arrangeTrial(width);
  const count = droppedRepeatCount - initialDroppedCount;

  const badge = (
    <Badge
      icon="shield-checkmark"
      accent="warning"
      label={t("settings.trial.ignored", { count })}
    />
  );
  return (
    <SectionCard title={t("settings.trial.title")} trailing={badge}>
      <KeyScope isActive={isFocused}>
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={{ height: geometry.height }}
        >
          <KeyGrid layout={TRIAL_LAYOUT} geometry={geometry} onSelectCell={actions.typeCell} />
          <MessageBar composer={composer} rect={geometry.message} isCompact={width < 480} />
        </View>
      </KeyScope>
    </SectionCard>
  );
}
