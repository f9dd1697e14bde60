import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { useAction } from "@/hooks/useAction";
import { useStores, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ListenButton } from "./ListenButton";

export function PronunciationCard({ entry, onEdit }) {
  const { saveEntry, deleteEntry } = useStores().pronunciations.getState();
  const { showUndoToast } = useToast();
  const { id, word, spokenAs } = entry;

  const [deleteWithUndo] = useAction(async () => {
    await deleteEntry(id);
    showUndoToast(t("voices.pronunciations.deleted", { word }), () => saveEntry(entry));
  });

  return (
    <Card style={styles.card}>
      <Column gap={null}>
        <AppText variant="heading">{word}</AppText>
        <AppText variant="secondary">{t("voices.pronunciations.saidAs", { spokenAs })}</AppText>
      </Column>
      <Row gap="sm" wraps>
        <ListenButton messageId={`pronunciation:${id}`} text={word} style={styles.listenButton} />
        <Button
          isIconOnly
          icon="create-outline"
          label={t("voices.pronunciations.editWord", { word })}
          onPress={onEdit}
        />
        <Button
          isIconOnly
          icon="trash-outline"
          label={t("voices.pronunciations.deleteWord", { word })}
          onPress={deleteWithUndo}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  listenButton: { marginRight: "auto" },
});
