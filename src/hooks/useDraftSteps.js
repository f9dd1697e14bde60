import { useState } from "react";

function createActions(setSteps, firstFreeKey) {
  let nextKey = firstFreeKey;
  return {
    addStep(kind) {
      const step = { key: String(nextKey++), kind, text: "" };
      setSteps((steps) => [...steps, step]);
    },

    updateStep(key, changes) {
      setSteps((steps) => steps.map((step) => (step.key === key ? { ...step, ...changes } : step)));
    },

    /** Moves the step at `index` one position up (`offset` -1) or down (1). */
    moveStep(index, offset) {
      setSteps((steps) => {
        const reordered = [...steps];
        reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
        return reordered;
      });
    },

    removeStep: (key) => setSteps((steps) => steps.filter((step) => step.key !== key)),
  };
}

/** Returns the steps of a lesson that is being edited, each with a `key`, and stable actions. */
export function useDraftSteps(initialSteps) {
  const [steps, setSteps] = useState(() =>
    initialSteps.map((step, index) => ({ ...step, key: String(index) })),
  );
  const [actions] = useState(() => createActions(setSteps, initialSteps.length));
  return [steps, actions];
}
