import { fitWordToSlot } from "./slotText";

const PHONE_SLOT_WIDTH = 94;
const TABLET_SLOT_WIDTH = 165;

describe("fitWordToSlot", () => {
  it("gives short words the same size", () => {
    const sizes = ["I", "ABOUT"].map((word) => fitWordToSlot(word, PHONE_SLOT_WIDTH).fontSize);

    expect(sizes[0]).toBe(sizes[1]);
  });

  it("keeps a long word on one line in a wide slot", () => {
    expect(fitWordToSlot("UNCOMFORTABLE", TABLET_SLOT_WIDTH).lines).toEqual(["UNCOMFORTABLE"]);
  });

  it("hyphenates a long word in a narrow slot, at a readable size", () => {
    const { lines, fontSize } = fitWordToSlot("UNCOMFORTABLE", PHONE_SLOT_WIDTH);

    expect(lines).toEqual(["UNCOMF-", "ORTABLE"]);
    expect(fontSize).toBeGreaterThan(16);
  });
});
