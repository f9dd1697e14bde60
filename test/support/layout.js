import { StyleSheet } from "react-native";

const SLOT_SIZE = 50;
const slotIndexByTestId = new Map();

/**
 * Stands in for layout. An absolutely positioned key keeps its own rectangle; any other view gets a
 * rectangle above the window that is unique to its test id.
 */
export function getTestRect({ style, testID }) {
  const { position, left, top, width, height } = StyleSheet.flatten(style) ?? {};
  if (position === "absolute") return { left, top, width, height };
  if (!slotIndexByTestId.has(testID)) slotIndexByTestId.set(testID, slotIndexByTestId.size);
  const slotLeft = slotIndexByTestId.get(testID) * SLOT_SIZE;
  return { left: slotLeft, top: -SLOT_SIZE, width: SLOT_SIZE, height: SLOT_SIZE };
}
