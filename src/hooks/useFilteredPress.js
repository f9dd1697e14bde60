import { useId } from "react";

import { useStores } from "./useApp";

/** Wraps a button's `onPress` in the bounce filter. Omit `viewRef` if it covers the window. */
export function useFilteredPress(onPress, viewRef) {
  const { bounceFilter } = useStores();
  const buttonId = useId();

  return (event) => {
    const { pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no coordinates.
    const isAccepted =
      !pageX ||
      bounceFilter.acceptButtonPress({
        buttonId,
        point: { x: pageX, y: pageY },
        rect: viewRef?.current?.getBoundingClientRect(),
        timestampMs: timestamp ?? timeStamp,
      });
    if (isAccepted) onPress?.(event);
  };
}
