import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { describeNotice } from "./boardText";
import { CellPanel } from "./CellPanel";
import { EditorGrid } from "./EditorGrid";
import { GridToolbar } from "./GridToolbar";
import { SourcePhoto } from "./SourcePhoto";

const PANEL_WIDTH = 340;

/** The grid and the selected cell's panel: side by side in landscape, and otherwise stacked. */
export function EditorPanes({ draft, selection, notices, sourcePhotoPath, showsErrors }) {
  const { width, height, isWide, isPhone, pagePadding } = useScreenSize();
  const [areNoticesOpen, setAreNoticesOpen] = useState(notices.length > 0);
  const gridScrollRef = useRef(null);
  const hasTwoPanes = isWide && width > height;
  const padding = isPhone ? SPACING.md : pagePadding;

  // In the stacked layout the grid may be scrolled out of view when a move or a merge starts.
  useEffect(() => {
    if (selection.pendingAction && !hasTwoPanes) gridScrollRef.current?.scrollTo({ y: 0 });
  }, [selection.pendingAction, hasTwoPanes]);

  const panel = (
    <CellPanel
      draft={draft}
      selection={selection}
      showsErrors={showsErrors}
      isWide={isWide && !hasTwoPanes}
    />
  );
  return (
    <View style={styles.panes}>
      <ScrollView
        ref={gridScrollRef}
        keyboardShouldPersistTaps="handled"
        style={styles.gridPane}
        contentContainerStyle={[styles.content, { padding, gap: padding * 0.7 }]}
      >
        {areNoticesOpen && (
          <Banner
            icon="information-circle-outline"
            text={notices.map(describeNotice).join("\n")}
            action={{ label: t("boards.notices.dismiss"), onPress: () => setAreNoticesOpen(false) }}
          />
        )}
        {sourcePhotoPath && isPhone && <SourcePhoto path={sourcePhotoPath} />}
        <GridToolbar draft={draft} selection={selection} isCompact={isPhone} />
        <View style={styles.gridRow}>
          {sourcePhotoPath && !isPhone && (
            <SourcePhoto path={sourcePhotoPath} style={styles.sidePhoto} />
          )}
          <EditorGrid
            board={draft.board}
            selectedPosition={selection.position}
            onPressPosition={selection.pressPosition}
          />
        </View>
        {!hasTwoPanes && <View>{panel}</View>}
      </ScrollView>
      {hasTwoPanes && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.panelPane, { width: PANEL_WIDTH + padding }]}
          contentContainerStyle={[styles.content, { padding, paddingLeft: 0 }]}
        >
          {panel}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  gridPane: { flex: 1 },
  panelPane: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  gridRow: { flexGrow: 1, flexDirection: "row", gap: SPACING.lg },
  sidePhoto: { flexGrow: 1, flexBasis: 80 },
});
