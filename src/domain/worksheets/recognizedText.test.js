import { arrangeRecognizedLines } from "./recognizedText";

test("keeps the words of a sloping recognized line together", () => {
  const words = ["Name", "a", "fruit."].map((text, index) => ({
    text,
    frame: { left: index * 50, top: index * 12, width: 45, height: 20 },
  }));
  const frame = { left: 0, top: 0, width: 145, height: 44 };
  expect(arrangeRecognizedLines([{ text: "Name a fruit.", frame, words }])).toBe("Name a fruit.");
});

test("keeps the recognizer's order when it gives no frames", () => {
  const lines = ["first", "second"].map((text) => ({ text, frame: null, words: [] }));
  expect(arrangeRecognizedLines(lines)).toBe("first\nsecond");
});
