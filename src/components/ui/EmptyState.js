import { ScrollView, StyleSheet } from "react-native";

import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { IconSquare } from "./Icon";

/** Fills its parent with the reason that it is empty. `children` are the buttons of the next step. */
export function EmptyState({ icon, accent, title, text, children }) {
  const colors = useColors();
  const { isShort } = useScreenSize();
  return (
    <ScrollView contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
      {!isShort && <IconSquare icon={icon} accent={accent} size={72} />}
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {text && (
        <AppText color={colors.secondaryText} isCentered style={styles.text}>
          {text}
        </AppText>
      )}
      <Row wraps style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  shortContent: { gap: SPACING.sm, padding: SPACING.sm },
  title: { fontSize: 24, maxWidth: "100%" },
  text: { maxWidth: 460 },
  actions: { justifyContent: "center", marginTop: SPACING.sm, maxWidth: "100%" },
});
