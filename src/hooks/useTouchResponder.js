import { useMemo } from "react";

import { createTouchTracker } from "@/store/touchTracker";

import { useStores } from "./useApp";

function createResponderProps({ keyInput, gate }) {
  const tracker = createTouchTracker(keyInput);
  const forEachTouch = ({ nativeEvent }, handleTouch) =>
    nativeEvent.changedTouches.forEach((touch) => handleTouch(touch, nativeEvent.timestamp));

  return {
    onStartShouldSetResponderCapture(event) {
      gate.getState().recordActivity();
      forEachTouch(event, tracker.observeTouch);
      return false;
    },
    onStartShouldSetResponder: ({ nativeEvent }) =>
      nativeEvent.changedTouches.some(tracker.shouldHandleTouch),
    onResponderStart: (event) => forEachTouch(event, tracker.startTouch),
    onResponderEnd(event) {
      // The key may have opened another screen, which must not receive this lift as a press.
      event.preventDefault();
      forEachTouch(event, tracker.endTouch);
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: tracker.cancelTouches,
  };
}

/**
 * Props for the one View that covers the whole app and routes touches to keys. `Pressable` follows
 * a single finger, so with it a resting palm would block every key.
 */
export function useTouchResponder() {
  const stores = useStores();
  return useMemo(() => createResponderProps(stores), [stores]);
}
