import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { createCustomLayout } from "@/domain/layouts";
import { useAppStore, useLearner, useServices } from "@/hooks/useApp";
import { t } from "@/i18n";
import { describeThumbnail } from "@/print/boardPage";
import { SPACING } from "@/theme/tokens";

import { BoardMenu } from "./BoardMenu";
import { describeGridSize, getLayoutName } from "./boardText";
import { PaperPage } from "./PaperPage";
import { PrintPreviewSheet } from "./PrintPreviewSheet";

/** `openLabel` and `onOpen` belong to the thumbnail, which by default opens the print preview. */
function LayoutCard({ layout, description, openLabel, onOpen, children }) {
  const isInUse = useAppStore("session", (session) => session.layout.id === layout.id);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const openPreview = () => setIsPreviewOpen(true);
  const name = getLayoutName(layout);
  return (
    <Card style={styles.card}>
      <Touchable label={openLabel} onPress={onOpen ?? openPreview} style={styles.summary}>
        <PaperPage cells={describeThumbnail(layout)} />
        <Column gap={null}>
          <Row wraps gap="sm">
            <AppText variant="heading" style={styles.name}>
              {name}
            </AppText>
            {isInUse && <Badge icon="checkmark" label={t("boards.list.inUse")} />}
          </Row>
          <AppText variant="secondary">{description}</AppText>
        </Column>
      </Touchable>
      <Row gap="sm">
        <Button
          icon="print-outline"
          label={t("boards.print.action")}
          accessibilityLabel={t("boards.list.printNamed", { name })}
          onPress={openPreview}
          style={styles.printButton}
        />
        {children}
      </Row>
      {isPreviewOpen && (
        <PrintPreviewSheet layout={layout} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Card>
  );
}

export function BuiltInLayoutCard({ layout }) {
  return (
    <LayoutCard
      layout={layout}
      description={t("boards.list.pageCount", { count: layout.pages.length })}
      openLabel={t("boards.list.previewNamed", { name: getLayoutName(layout) })}
    />
  );
}

/** One of the learner's own boards. `onChange` is called after the menu changes the stored ones. */
export function BoardCard({ board, onChange }) {
  const router = useRouter();
  const { boards } = useServices();
  const learner = useLearner();
  const editLabel = t("boards.list.editNamed", { name: board.name });
  const openEditor = () => router.push(`/boards/${board.id}`);

  async function renameBoard(name) {
    await boards.saveBoard(learner.id, { ...board, name });
    onChange();
  }

  return (
    <LayoutCard
      layout={createCustomLayout(board, board.cells)}
      description={describeGridSize(board)}
      openLabel={t("boards.list.openNamed", { name: board.name })}
      onOpen={openEditor}
    >
      <Button isIconOnly icon="create-outline" label={editLabel} onPress={openEditor} />
      <BoardMenu
        board={board}
        label={t("boards.list.moreNamed", { name: board.name })}
        onRename={renameBoard}
        onDuplicated={onChange}
        onDeleted={onChange}
      />
    </LayoutCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  summary: { flexGrow: 1, gap: SPACING.md },
  name: { flexShrink: 1 },
  printButton: { flex: 1 },
});
