import { StyleSheet } from "react-native";

import { ActionKey } from "@/components/spelling/ActionKey";
import { QuickWords } from "@/components/spelling/QuickWords";
import { MaxFontScaleContext } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { calculatePanelGeometry } from "@/domain/panelGeometry";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { MAX_BAR_FONT_SCALE } from "@/theme/tokens";

/**
 * A panel in place of the letters of a `SpellingScreen`, with the quick words and two large keys.
 * `mainKey` and `secondaryKey` are `ActionKey` props.
 */
export function PanelBoard({ accent, mainKey, secondaryKey, children }) {
  const geometry = useBoardGeometry();
  const { panel, padding, main, secondary } = calculatePanelGeometry(geometry);
  return (
    <>
      <Card testID="exercise-panel" accent={accent} style={[styles.panel, panel, { padding }]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </Card>
      {secondaryKey && <ActionKey {...secondaryKey} rect={secondary} />}
      <ActionKey tone="solid" accent={accent} {...mainKey} rect={main} />
      <QuickWords rects={geometry.quickWords} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", justifyContent: "center", overflow: "hidden" },
});
