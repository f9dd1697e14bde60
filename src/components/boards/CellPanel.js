import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { TextField } from "@/components/ui/TextField";
import {
  MAX_LABEL_LENGTH,
  MAX_SPEAK_TEXT_LENGTH,
  createCell,
  removeCell,
  updateCell,
} from "@/domain/boards/grid";
import { splitLabel } from "@/domain/boards/mergeAndSplit";
import { useLearner, useServices } from "@/hooks/useApp";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { describePosition } from "./boardText";
import { CellPictureField } from "./CellPictureField";

function CellActions({ draft, selection }) {
  const { cell, position, setPendingAction, splitSelectedCell } = selection;
  const actions = [
    { id: "move", isEnabled: cell, onPress: () => setPendingAction("move") },
    {
      id: "merge",
      isEnabled: cell && draft.board.cells.length > 1,
      onPress: () => setPendingAction("merge"),
    },
    {
      id: "split",
      isEnabled: cell && splitLabel(cell.label).length > 1,
      onPress: splitSelectedCell,
    },
  ];
  return (
    <Column gap="sm" style={styles.actions}>
      <Row wraps gap="sm">
        {actions.map(({ id, isEnabled, onPress }) => (
          <Button
            key={id}
            label={t(`boards.editor.${id}`)}
            isDisabled={!isEnabled}
            onPress={onPress}
            style={styles.growing}
          />
        ))}
      </Row>
      <Button
        accent="danger"
        icon="trash-outline"
        label={t("boards.editor.remove")}
        isDisabled={!cell}
        onPress={() => draft.editBoard((board) => removeCell(board, position))}
      />
    </Column>
  );
}

/** The fields and actions of the selected cell. Typing in a gap creates its cell. */
export function CellPanel({ draft, selection, showsErrors, isWide }) {
  const { boards } = useServices();
  const learner = useLearner();
  const { position } = selection;
  const cell = selection.cell ?? createCell(position);
  const positionKey = `${position.row}-${position.col}`;
  const isLabelMissing = showsErrors && selection.cell && cell.label.trim() === "";

  const changeCell = (changes, groupKey) =>
    draft.editBoard((board) => updateCell(board, position, changes), groupKey);
  const changeText = (field, text) => changeCell({ [field]: text }, `${field}-${positionKey}`);
  const addPhoto = (source) =>
    boards.addCellPhoto(source, { learnerId: learner.id, board: draft.board, position });

  const textFields = (
    <>
      <AppText variant="heading" role="heading">
        {describePosition(position)}
      </AppText>
      <TextField
        label={t("boards.editor.label")}
        value={cell.label}
        maxLength={MAX_LABEL_LENGTH}
        error={isLabelMissing ? t("boards.editor.labelMissing") : null}
        onChangeText={(text) => changeText("label", text)}
      />
      <TextField
        label={t("boards.editor.speakText")}
        value={cell.speakText ?? ""}
        maxLength={MAX_SPEAK_TEXT_LENGTH}
        onChangeText={(text) => changeText("speakText", text)}
      />
    </>
  );
  const pictureField = (
    <CellPictureField key={positionKey} cell={cell} onChange={changeCell} onAddPhoto={addPhoto} />
  );
  const actions = <CellActions draft={draft} selection={selection} />;

  if (!isWide) {
    return (
      <Card style={styles.growing}>
        {textFields}
        {pictureField}
        {actions}
      </Card>
    );
  }
  return (
    <Card style={styles.wideCard}>
      <Column fills>
        {textFields}
        {actions}
      </Column>
      <Column fills>{pictureField}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  actions: { marginTop: "auto" },
  wideCard: { flexDirection: "row", gap: SPACING.xl },
});
