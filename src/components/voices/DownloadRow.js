import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useAppStore, useStores } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { SPACING } from "@/theme/tokens";

import { createPremiumOption } from "./voiceOptions";

function DownloadProgress({ name, percent }) {
  return (
    <Row>
      <ProgressBar
        fraction={percent / 100}
        label={t("voices.premium.downloading", { name })}
        style={styles.progressBar}
      />
      <AppText variant="secondary">
        {t(percent < 100 ? "voices.premium.percent" : "voices.premium.installing", { percent })}
      </AppText>
    </Row>
  );
}

/** A premium voice that is not installed: available, or downloading. */
export function DownloadRow({ voice }) {
  const { downloadVoice, cancelDownload } = useStores().voices.getState();
  const download = useAppStore("voices", (state) => state.downloadsById[voice.id]);
  const { isNarrow } = useScreenSize();
  const { secondaryText } = useColors();
  const { name, description } = createPremiumOption(voice);
  const isDownloading = download?.percent !== undefined;

  const buttonProps = isDownloading
    ? {
        icon: "close",
        label: t("common.cancel"),
        accessibilityLabel: t("voices.premium.cancelDownload", { name }),
        onPress: () => cancelDownload(voice.id),
      }
    : {
        icon: "download-outline",
        label: t("voices.premium.download"),
        accessibilityLabel: t("voices.premium.downloadVoice", { name }),
        onPress: () => downloadVoice(voice),
      };

  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <Icon name="cloud-outline" color={secondaryText} />
        <Column fills gap={null} style={styles.text}>
          <AppText variant="strong">{name}</AppText>
          {isDownloading ? (
            <DownloadProgress name={name} percent={download.percent} />
          ) : (
            <AppText variant="secondary">{description}</AppText>
          )}
        </Column>
        <Button isIconOnly={isNarrow} {...buttonProps} />
      </Row>
      {download?.error && <Banner accent="danger" text={getErrorText(download.error)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the text with that of the ListRow in a VoiceRow.
  row: { paddingLeft: 14 },
  text: { paddingVertical: SPACING.sm },
  progressBar: { flex: 1 },
});
