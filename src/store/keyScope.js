/**
 * A control that a learner can select.
 * @typedef {object} KeyTarget
 * @property {string} id
 * @property {string} [label]
 * @property {() => void} onSelect
 * @property {() => import("@/domain/keyAcceptance").Rect | undefined} [getRect] In the window.
 * @property {string} [scanGroup] See `groupIntoScanRows`.
 * @property {boolean} [isScanOnly] A button, which handles its own touches unless another finger
 *   is down.
 * @property {boolean} [isSwitch] A switch, whose selection drives the scan.
 */

/**
 * Creates the registry of the targets on one screen or sheet.
 * @param {"board" | "sheet" | "adult"} kind A board takes every touch, so that a resting palm blocks
 *   no key. A sheet above a board is scanned like it. An adult's scope is never scanned.
 */
export function createKeyScope(kind) {
  const targets = new Map();
  const listeners = new Set();
  let typeCharacter = null;
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    kind,
    listTargets: () => [...targets.values()],
    findTarget: (targetId) => targets.get(targetId),

    /** @param {KeyTarget} target @returns {Function} Removes the target. */
    addTarget(target) {
      targets.set(target.id, target);
      notifyListeners();
      return () => {
        if (targets.get(target.id) === target) targets.delete(target.id);
        notifyListeners();
      };
    },

    /** Calls `listener` whenever a target is added or removed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Lets a keyboard type characters that the layout on show has no key for. */
    setCharacterHandler(handler) {
      typeCharacter = handler;
      return () => {
        typeCharacter = null;
      };
    },

    /** @returns {KeyTarget | undefined} Undefined on a screen with nothing to type into. */
    createCharacterTarget(character) {
      return typeCharacter
        ? { id: character, onSelect: () => typeCharacter(character) }
        : undefined;
    },
  };
}

/** Tells whether the last of `scopes` is a board, or a sheet that is open above one. */
export function isLearnerScopeActive(scopes) {
  return scopes.findLast((scope) => scope.kind !== "sheet")?.kind === "board";
}
