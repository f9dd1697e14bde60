import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardGrid } from "@/components/ui/CardGrid";
import { Column, Row } from "@/components/ui/Flex";
import { Icon, IconSquare } from "@/components/ui/Icon";
import { PageTitle } from "@/components/ui/PageTitle";
import { t } from "@/i18n";

import { describeGridSize } from "./boardText";

/** The boards of a file that holds several. `isSaved` and `onOpen` take a board's index. */
export function ImportedBoardList({ boardFile, isSaved, onOpen, onChooseFile }) {
  const { boards, unreadableCount } = boardFile;
  const items = boards.map((board, index) => ({ ...board, index, id: String(index) }));

  function renderBoard({ name, grid, index }) {
    const title = name || t("boards.untitled");
    return (
      <Card label={title} onPress={() => onOpen(index)} style={styles.card}>
        <Row>
          <IconSquare icon="keypad" />
          <Column fills gap={null}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="secondary">{describeGridSize(grid)}</AppText>
          </Column>
          {isSaved(index) ? (
            <Badge accent="success" icon="checkmark" label={t("boards.import.saved")} />
          ) : (
            <Icon name="chevron-forward" />
          )}
        </Row>
      </Card>
    );
  }

  const header = (
    <Column>
      <PageTitle title={t("boards.import.boardCount", { count: boards.length })}>
        <Button label={t("boards.import.chooseAnother")} onPress={onChooseFile} />
      </PageTitle>
      <AppText>{t("boards.import.boardsHint")}</AppText>
      {unreadableCount > 0 && (
        <Banner text={t("boards.import.unreadableBoards", { count: unreadableCount })} />
      )}
    </Column>
  );
  return <CardGrid sections={[{ items }]} renderItem={renderBoard} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
});
