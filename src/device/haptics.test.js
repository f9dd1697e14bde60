import { impactAsync } from "expo-haptics";

import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(() => new Promise(() => {})),
}));

describe("haptics", () => {
  it("starts an impact and returns nothing to await", () => {
    expect(haptics.pulse()).toBeUndefined();
    expect(impactAsync).toHaveBeenCalledWith("medium");
  });
});
