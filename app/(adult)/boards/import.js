import { StyleSheet } from "react-native";

import { ImportedBoardList } from "@/components/boards/ImportedBoardList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppStore, useLearner } from "@/hooks/useApp";
import { useBoardImport } from "@/hooks/useBoardImport";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { SPACING } from "@/theme/tokens";

function ImportStep({ boardImport }) {
  const { boardFile, boardIdsByIndex, progress, chooseFile } = boardImport;
  const savedBoards = useAppStore("session", (session) => session.customBoards);

  if (progress !== null) {
    return (
      <EmptyState icon="images" title={t("boards.import.preparing")}>
        <Column gap="lg" style={styles.progress}>
          <ProgressBar fraction={progress} label={t("boards.import.preparing")} />
          <Button label={t("common.cancel")} onPress={boardImport.cancelImport} />
        </Column>
      </EmptyState>
    );
  }
  if (boardFile) {
    return (
      <ImportedBoardList
        boardFile={boardFile}
        isSaved={(index) => savedBoards.some(({ id }) => id === boardIdsByIndex[index])}
        onOpen={boardImport.openBoard}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <EmptyState
      icon="swap-horizontal"
      title={t("boards.import.heading")}
      text={t("boards.import.text")}
    >
      <Button
        variant="primary"
        icon="document-outline"
        label={t("boards.import.choose")}
        isBusy={boardImport.isReading}
        onPress={chooseFile}
      />
    </EmptyState>
  );
}

export default function ImportBoardScreen() {
  const learner = useLearner();
  const boardImport = useBoardImport();
  const header = (
    <ScreenHeader icon="download" title={t("boards.import.title")} subtitle={learner.name} />
  );
  return (
    <Screen header={header}>
      {boardImport.error && (
        <Column style={styles.error}>
          <Banner accent="danger" text={getErrorText(boardImport.error)} />
        </Column>
      )}
      <ImportStep boardImport={boardImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 280 },
  error: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 760,
    padding: SPACING.lg,
    paddingBottom: 0,
  },
});
