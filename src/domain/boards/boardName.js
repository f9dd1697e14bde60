import { MAX_BOARD_NAME_LENGTH } from "./grid";

/** Returns `name` or, if `takenNames` has it, "name (2)", "name (3)"…, within the length limit. */
export function createUniqueBoardName(name, takenNames) {
  const lowercaseNames = new Set(takenNames.map((takenName) => takenName.toLowerCase()));
  const baseCharacters = [...name.replace(/ \(\d+\)$/, "")];
  let uniqueName = name;
  for (let number = 2; lowercaseNames.has(uniqueName.toLowerCase()); number += 1) {
    const suffix = ` (${number})`;
    uniqueName = baseCharacters.slice(0, MAX_BOARD_NAME_LENGTH - suffix.length).join("") + suffix;
  }
  return uniqueName;
}
