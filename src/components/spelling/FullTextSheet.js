import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useReadAloud } from "@/hooks/useReadAloud";
import { t } from "@/i18n";

/** A sheet with the whole of `text`, after its optional `passage`, and Read aloud. */
export function FullTextSheet({ title, passage, text, onClose }) {
  const { isSpeaking, toggleReading } = useReadAloud([passage, text].filter(Boolean).join("\n"));
  const actions = (
    <>
      <Button
        icon={isSpeaking ? "stop" : "volume-high-outline"}
        label={t(isSpeaking ? "board.stopReading" : "board.readAloud")}
        onPress={toggleReading}
      />
      <Button variant="primary" label={t("common.close")} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions} maxWidth={760}>
      {passage && <AppText style={styles.passage}>{passage}</AppText>}
      {text && <AppText variant="title">{text}</AppText>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passage: { fontSize: 22, lineHeight: 32 },
});
