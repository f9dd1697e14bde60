import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";
import { SPACING } from "@/theme/tokens";

/**
 * A page between an optional `header` and `footer`, clear of the safe area and system keyboard.
 * `isTab` is for a screen above the tab bar, which covers the bottom inset.
 */
export function Screen({ header, footer, isTab, children }) {
  const styles = useStyles(createStyles);
  const { insets } = useScreenSize();
  const insetStyle = {
    marginTop: header ? 0 : insets.top,
    marginBottom: footer || isTab ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={[styles.body, insetStyle]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** Scrolling, padded content, centered at `maxWidth` on a wide screen. */
export function ScrollBody({ maxWidth = 760, contentStyle, ...scrollProps }) {
  const styles = useStyles(createStyles);
  const { pagePadding } = useScreenSize();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { maxWidth, padding: pagePadding }, contentStyle]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    content: { flexGrow: 1, alignSelf: "center", width: "100%", gap: SPACING.lg },
  });
