import { countKeystrokes, measureSavings, parseMessages } from "./keystrokes";

const createFixedPredictor = (wordsByDraft) => ({
  suggestWords: (draft) => wordsByDraft[draft] ?? [],
});

describe("parseMessages", () => {
  it("keeps only lowercase letters and apostrophes, one message a line", () => {
    expect(parseMessages("Hi,  I’m 12!\r\n\r\n42\nCafé?")).toEqual(["hi i'm", "cafe"]);
  });
});

describe("countKeystrokes", () => {
  it("counts each letter and space when nothing is suggested", () => {
    expect(countKeystrokes(createFixedPredictor({}), "go home")).toBe(7);
  });

  it("counts a pick as one keystroke that includes the space", () => {
    const predictor = createFixedPredictor({ "": ["go"], "go h": ["home"] });

    expect(countKeystrokes(predictor, "go home")).toBe(3);
  });

  it("does not pick a word that only begins the intended word", () => {
    expect(countKeystrokes(createFixedPredictor({ "": ["go"] }), "good")).toBe(4);
  });
});

describe("measureSavings", () => {
  it("divides the keystrokes of all messages by their characters", () => {
    const predictor = createFixedPredictor({ "": ["please"] });

    expect(measureSavings(predictor, ["please", "stop"]).savingsPercent).toBe(50);
  });
});
