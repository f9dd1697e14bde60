import { useWindowDimensions } from "react-native";

import { GATE_HOLD_MS } from "@/domain/gateChallenge";

import { useAppStore, useStores } from "./useApp";

/**
 * Returns the press props of a button. While the whole screen is a switch, a tap on the button is a
 * switch press, and an adult uses the button by holding it.
 */
export function useSwitchAwarePress({ onPress, onLongPress }) {
  const { keyInput, scanner } = useStores();
  const { width } = useWindowDimensions();
  const isScreenSwitchActive = useAppStore("scanner", (state) => state.isScreenSwitchActive);
  if (!isScreenSwitchActive) return { onPress, onLongPress };

  function pressSwitch({ nativeEvent }) {
    const target = scanner.getState().getSwitchTarget({ isFirst: nativeEvent.pageX < width / 2 });
    keyInput.getState().activateTarget(target);
  }

  return {
    onPress: pressSwitch,
    onLongPress: onLongPress ?? onPress,
    delayLongPress: GATE_HOLD_MS,
  };
}
