import { ActivityIndicator, StyleSheet } from "react-native";

import { PhotoErrorBanner } from "@/components/photos/PhotoSourceButtons";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";

/** The progress of a running import, with Cancel. A PDF's has `pageNumber` and `pageCount`. */
export function ImportProgress({ progress, onCancel }) {
  const colors = useColors();
  const { pageNumber, pageCount } = progress;
  const label = t(`worksheets.progress.${pageCount ? "page" : "reading"}`, progress);
  const fraction = pageCount ? (pageNumber - 1) / pageCount : 0;
  return (
    <Card accent="worksheets">
      <Row wraps>
        <ActivityIndicator aria-hidden color={colors.accents.worksheets.line} />
        <AppText variant="strong" aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        <Button label={t("common.cancel")} onPress={onCancel} />
      </Row>
      {pageCount > 1 && <ProgressBar accent="worksheets" fraction={fraction} label={label} />}
    </Card>
  );
}

/** Why an import failed, and the way to carry on without it. */
export function ImportFailure({ error, onType }) {
  return (
    <Column>
      <PhotoErrorBanner error={error} />
      <Button
        variant="primary"
        icon="create-outline"
        label={t("worksheets.sources.typeInstead")}
        onPress={onType}
        style={styles.typeButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  typeButton: { alignSelf: "flex-start" },
});
