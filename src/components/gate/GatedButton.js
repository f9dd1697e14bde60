import { useRouter } from "expo-router";
import { useState } from "react";

import { ButtonFace } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { useAppStore } from "@/hooks/useApp";

import { GateSheet } from "./GateSheet";
import { HoldTarget } from "./HoldTarget";

/** Calls `onPress` after a hold and the sum, or after a plain press while the gate is unlocked. */
export function GatedTouchable({ onPress, ...touchableProps }) {
  const isUnlocked = useAppStore("gate", (gate) => gate.isUnlocked);
  const unlock = useAppStore("gate", (gate) => gate.unlock);
  const [hold, setHold] = useState(null);

  function handleSolve() {
    setHold(null);
    unlock();
    onPress();
  }

  if (isUnlocked) return <Touchable {...touchableProps} onPress={() => onPress()} />;
  return (
    <>
      <HoldTarget {...touchableProps} onHold={setHold} />
      {hold && (
        <GateSheet
          closesWhenIdle={hold.isTouch}
          onSolve={handleSolve}
          onCancel={() => setHold(null)}
        />
      )}
    </>
  );
}

/** A `Button` for adults on a learner's screen. It opens the adult route `href`, or calls `onPress`. */
export function GatedButton({ href, onPress, accessibilityLabel, testID, style, ...faceProps }) {
  const router = useRouter();
  return (
    <GatedTouchable
      label={accessibilityLabel ?? faceProps.label}
      onPress={onPress ?? (() => router.push(href))}
      testID={testID}
      style={[{ maxWidth: "100%" }, style]}
    >
      <ButtonFace {...faceProps} />
    </GatedTouchable>
  );
}
