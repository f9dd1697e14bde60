import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner, useServices } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ImportFailure, ImportProgress } from "./ImportStatus";

function SourceCard({ name, icon, onPress }) {
  const title = t(`worksheets.sources.${name}.title`);
  const text = t(`worksheets.sources.${name}.text`);
  return (
    <Card label={title} accessibilityHint={text} onPress={onPress} style={styles.card}>
      <IconSquare icon={icon} accent="worksheets" size={52} />
      <Column fills gap="xs">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </Column>
    </Card>
  );
}

function SourceCards({ startImport, onType, onPaste }) {
  const { importTextFile, importPdf, importPhoto } = useServices().worksheetImport;
  const learnerId = useLearner().id;
  const startPhoto = (source) =>
    startImport((options) => importPhoto(source, { ...options, learnerId }));
  return (
    <Row wraps gap="lg" style={styles.cards}>
      <SourceCard name="type" icon="create" onPress={onType} />
      <SourceCard name="paste" icon="clipboard" onPress={onPaste} />
      <SourceCard name="file" icon="document-text" onPress={() => startImport(importTextFile)} />
      <SourceCard name="pdf" icon="documents" onPress={() => startImport(importPdf)} />
      <SourceCard name="camera" icon="camera" onPress={() => startPhoto("camera")} />
      <SourceCard name="library" icon="images" onPress={() => startPhoto("library")} />
    </Row>
  );
}

/** The first step of a new worksheet. `importer` is the result of `useWorksheetImport`. */
export function SourceChooser({ importer, onType, onPaste }) {
  const { name } = useLearner();
  const { progress, error, startImport, cancelImport } = importer;
  const header = (
    <ScreenHeader
      icon="document-text"
      accent="worksheets"
      title={t("worksheets.sources.title")}
      subtitle={t("worksheets.sources.subtitle", { name })}
    />
  );

  if (progress) {
    return (
      <Screen header={header}>
        <ScrollBody maxWidth={560} contentStyle={styles.centered}>
          <ImportProgress progress={progress} onCancel={cancelImport} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {/* The key returns to the top, where a new error is shown. */}
      <ScrollBody key={error?.message} maxWidth={900}>
        {error && <ImportFailure error={error} onType={onType} />}
        <Column gap="xs">
          <AppText variant="title" role="heading">
            {t("worksheets.sources.heading")}
          </AppText>
          <AppText variant="secondary">{t("worksheets.sources.privacy")}</AppText>
        </Column>
        <SourceCards startImport={startImport} onType={onType} onPaste={onPaste} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
  cards: { alignItems: "stretch" },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320, flexDirection: "row", alignItems: "center" },
});
