import { joinSegments, listMarkedPhrases, sliceSegments, splitMarkedText } from "./markedText";

test.each([
  ["NASA saw *orbit*", ["orbit"]],
  ["The *solar system* has *8* planets.", ["solar system", "8"]],
  ["Pasted **bold** words", ["bold"]],
  ["2 * 3 is *six*", ["six"]],
])("the spelling phrases of %j are %j", (text, expected) => {
  expect(listMarkedPhrases(text)).toEqual(expected);
});

test.each(["3 * 4", "3 * 4 * 5", "3*4*5", "an *unmatched one", "*two\nlines*", "***"])(
  "%j stays literal",
  (text) => {
    expect(splitMarkedText(text)).toEqual([{ text, isMarked: false }]);
  },
);

test("a slice keeps the marks of the segments that it cuts", () => {
  const slice = sliceSegments(splitMarkedText("The *solar system* spins"), 10, 19);

  expect(joinSegments(slice)).toBe("system sp");
  expect(slice.map((segment) => segment.isMarked)).toEqual([true, false]);
});
