import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII, SPACING } from "@/theme/tokens";

import { PanelBoard } from "./PanelBoard";

function Figure({ accent, value, label }) {
  const { tint, text } = useColors().accents[accent];
  const { isCompact } = useBoardGeometry();
  const padding = isCompact ? SPACING.sm : SPACING.xl;
  return (
    <Column
      accessible
      fills
      gap="xs"
      style={[styles.figure, { backgroundColor: tint, paddingVertical: padding }]}
    >
      <AppText variant={isCompact ? "heading" : "display"} color={text} isCentered>
        {value}
      </AppText>
      <AppText variant={isCompact ? "secondary" : "body"} color={text} isCentered>
        {label}
      </AppText>
    </Column>
  );
}

/**
 * The closing summary of a lesson, round or worksheet.
 * @param {object} props
 * @param {{ value: string, label: string }[]} props.figures
 * @param {{ mainKey: object, secondaryKey: object }} [props.keys] Replace the close and repeat keys.
 */
export function SummaryBoard(props) {
  const { accent, icon = "ribbon", title, text, figures, repeatLabel, onRepeat, onClose } = props;
  const { isShort } = useScreenSize();
  const { isCompact } = useBoardGeometry();
  const colors = useColors();
  return (
    <PanelBoard
      accent={accent}
      mainKey={{ id: "close", icon: "checkmark", label: t("lessons.allDone"), onSelect: onClose }}
      secondaryKey={{ id: "repeat", icon: "refresh", label: repeatLabel, onSelect: onRepeat }}
      {...props.keys}
    >
      <Column gap={isCompact ? "md" : "xl"} style={styles.content}>
        {!isShort && <IconSquare icon={icon} accent={accent} size={isCompact ? 64 : 96} />}
        <Column gap="xs">
          <AppText variant={isCompact ? "title" : "display"} role="heading" isCentered>
            {title}
          </AppText>
          <AppText color={colors.secondaryText} isCentered numberOfLines={2}>
            {text}
          </AppText>
        </Column>
        <Row gap="sm" style={styles.figures}>
          {figures.map((figure) => (
            <Figure key={figure.label} accent={accent} {...figure} />
          ))}
        </Row>
      </Column>
    </PanelBoard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  figures: { alignItems: "stretch", width: "100%", maxWidth: 640 },
  figure: { paddingHorizontal: SPACING.xs, borderRadius: RADII.button },
});
