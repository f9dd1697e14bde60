import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { formatMessage } from "@/domain/message";
import { useSettings } from "@/hooks/useApp";
import { useSpeakToggle } from "@/hooks/useSpeech";
import { t } from "@/i18n";
import { formatRelativeDay, formatTimeOfDay } from "@/i18n/dates";

const PREVIEW_LENGTH = 90;

export function EntryCard({ entry, onOpen, onDelete }) {
  const router = useRouter();
  const settings = useSettings();
  const { isSpeaking, toggleSpeech } = useSpeakToggle(entry.id);
  const isLong = entry.text.length > PREVIEW_LENGTH;
  const preview =
    formatMessage(entry.text.slice(0, PREVIEW_LENGTH), settings) + (isLong ? "…" : "");

  return (
    <Card accent="scrapbook" style={styles.card}>
      <Row wraps gap="sm">
        <AppText variant="secondary">
          {`${formatRelativeDay(entry.createdAt)} · ${formatTimeOfDay(entry.createdAt)}`}
        </AppText>
        {entry.draftText !== null && (
          <Badge accent="warning" label={t("scrapbook.unfinishedEdit")} />
        )}
      </Row>
      <Touchable
        label={t("scrapbook.open", { text: preview })}
        onPress={onOpen}
        style={styles.body}
      >
        <AppText variant="heading" style={styles.text}>
          {preview}
        </AppText>
        {isLong && <AppText variant="secondary">{t("scrapbook.readAll")}</AppText>}
      </Touchable>
      <Row wraps gap="sm">
        <Button
          variant="primary"
          accent="scrapbook"
          icon={isSpeaking ? "stop" : "volume-high"}
          label={t(isSpeaking ? "board.keys.quiet" : "board.keys.speak")}
          onPress={() => toggleSpeech(entry.text)}
          style={styles.speak}
        />
        <Button
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => router.push(`/entry/${entry.id}`)}
        />
        <GatedButton
          isIconOnly
          icon="trash-outline"
          label={t("common.delete")}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, minHeight: 48 },
  text: { fontSize: 22, lineHeight: 29, textAlign: "left" },
  speak: { flexGrow: 1 },
});
