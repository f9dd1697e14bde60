import { useMemo } from "react";
import { Dimensions } from "react-native";

import { createTouchTracker } from "@/store/touchTracker";

import { useStores } from "./useApp";

function createResponderProps(stores) {
  const tracker = createTouchTracker(stores, () => Dimensions.get("window").width);
  const mapTouches = ({ nativeEvent }, handleTouch) =>
    nativeEvent.changedTouches.map((touch) => handleTouch(touch, nativeEvent.timestamp));

  return {
    onStartShouldSetResponderCapture(event) {
      stores.gate.getState().recordActivity();
      mapTouches(event, tracker.observeTouch);
      return false;
    },
    onStartShouldSetResponder: ({ nativeEvent }) =>
      nativeEvent.changedTouches.some(tracker.shouldHandleTouch),
    onResponderStart: (event) => mapTouches(event, tracker.startTouch),
    onResponderMove: (event) => mapTouches(event, tracker.moveTouch),
    onResponderEnd(event) {
      // A screen that the key has opened must not receive this lift as a press.
      if (mapTouches(event, tracker.endTouch).includes(true)) event.preventDefault();
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: tracker.cancelTouches,
  };
}

/**
 * Props for a View that covers the window and routes touches to keys and to the screen switch: the
 * app's root, and each sheet, because a Modal stops touches from bubbling. `Pressable` follows a
 * single finger, so with it a resting palm would block every key.
 */
export function useTouchResponder() {
  const stores = useStores();
  return useMemo(() => createResponderProps(stores), [stores]);
}
