import { advanceTime } from "./app";
import { pressHardwareKey } from "./keys";

const MAX_PRESS_COUNT = 40;

/** Selects each key by two-switch scanning: Space moves the outline, and Enter picks. */
export async function selectWithSwitches({ adapters, stores }, ...keyIds) {
  for (const keyId of keyIds) {
    let isSelected = false;
    for (let pressCount = 0; !isSelected; pressCount += 1) {
      if (pressCount === MAX_PRESS_COUNT) throw new Error(`Scanning did not reach key ${keyId}`);
      await advanceTime(550);
      const { scannedKeyIds } = stores.scanner.getState();
      const isScanned = scannedKeyIds.includes(keyId);
      await pressHardwareKey(adapters, isScanned ? "Enter" : " ");
      isSelected = isScanned && stores.keyInput.getState().highlightedKeyId === keyId;
    }
  }
  await advanceTime();
}
