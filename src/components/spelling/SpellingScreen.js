import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { KeyScope } from "@/components/ui/KeyScope";
import { useServices } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";

/** While `isActive`, keeps the display awake and Android's back gesture from closing the board. */
function useSpellingMode(isActive) {
  const { system } = useServices().adapters;
  useEffect(() => {
    if (!isActive) return undefined;
    Keyboard.dismiss();
    system.keepScreenAwake();
    const unblockBackButton = system.blockBackButton();
    return () => {
      system.allowScreenSleep();
      unblockBackButton();
    };
  }, [system, isActive]);
}

/** `SpellingScreen` for use outside a navigator. */
export function SpellingFrame({ isActive, header, footer, children }) {
  const styles = useStyles(createStyles);
  const { insets } = useScreenSize();
  useSpellingMode(isActive);
  return (
    <KeyScope kind="board" isActive={isActive}>
      <View style={styles.screen}>
        {header}
        <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
          {children}
        </View>
        {footer}
      </View>
    </KeyScope>
  );
}

/**
 * A screen whose touches go to its keys. `header` and `footer` are `Bar`s; on the Board the tab bar
 * is the footer. It must contain no scroll view.
 */
export function SpellingScreen(props) {
  return <SpellingFrame {...props} isActive={useIsFocused()} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
  });
