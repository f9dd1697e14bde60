import { createContext, useContext } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { useAppStore } from "@/hooks/useApp";
import { useFilteredPress } from "@/hooks/useFilteredPress";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";
import { useTouchResponder } from "@/hooks/useTouchResponder";
import { t } from "@/i18n";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/theme/tokens";

import { AppText, MaxFontScaleContext } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Flex";
import { KeyScope } from "./KeyScope";
import { Toast } from "./Toast";

/** True below the parent gate's cover, where an open sheet would otherwise show above the gate. */
export const SheetsHiddenContext = createContext(false);

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/**
 * A dialog, open for as long as it is mounted. iOS shows one at a time, so replace an open sheet
 * instead of mounting a second beside it.
 * @param {object} props
 * @param {string} props.title
 * @param {Function} props.onClose
 * @param {import("react").ReactNode} [props.actions] Buttons below the content. Without them the
 *   sheet has a close button, and closes on a tap outside it.
 * @param {boolean} [props.isForAdults] Stops switch scanning while it is open above a board.
 * @param {boolean} [props.scrolls] False when `children` is a list that scrolls by itself.
 */
export function Sheet(props) {
  const { title, isTitleHidden, onClose, actions, scrolls = true, maxWidth = 480 } = props;
  const styles = useStyles(createStyles);
  const { insets } = useScreenSize();
  const isHidden = useContext(SheetsHiddenContext);
  const insetStyle = { marginTop: insets.top, marginBottom: insets.bottom };
  const isScreenSwitchActive = useAppStore("scanner", (scanner) => scanner.isScreenSwitchActive);
  const closesOutside = !actions && !isTitleHidden && !isScreenSwitchActive;
  const closeOnPress = useFilteredPress(onClose);
  const responderProps = useTouchResponder();

  if (isHidden) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyScope kind={props.isForAdults ? "adult" : "sheet"}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim} {...responderProps}>
            {closesOutside && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={closeOnPress}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={[styles.panel, insetStyle, { maxWidth }]}>
              {!isTitleHidden && (
                <Row style={styles.header}>
                  <AppText variant="heading" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  {!actions && (
                    <Button isIconOnly icon="close" label={t("common.close")} onPress={onClose} />
                  )}
                </Row>
              )}
              {scrolls ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {props.children}
                </ScrollView>
              ) : (
                <View style={[styles.content, styles.shrinkingContent]}>{props.children}</View>
              )}
              {actions && (
                <Row wraps style={styles.actions}>
                  {actions}
                </Row>
              )}
            </View>
          </KeyboardAvoidingView>
        </MaxFontScaleContext>
      </KeyScope>
      <Toast />
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACING.lg,
      backgroundColor: colors.scrim,
    },
    panel: {
      flexShrink: 1,
      width: "100%",
      maxHeight: "94%",
      gap: SPACING.md,
      paddingVertical: 20,
      borderWidth: 1,
      borderRadius: RADII.sheet,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    header: { paddingHorizontal: 20 },
    title: { flex: 1, fontSize: 21, lineHeight: 28 },
    content: { gap: SPACING.md, paddingHorizontal: 20, paddingVertical: 2 },
    shrinkingContent: { flexShrink: 1 },
    actions: { justifyContent: "flex-end", paddingHorizontal: 20, paddingTop: SPACING.xs },
  });
