import { screen } from "@testing-library/react-native";

import { startAsLearner } from "../support";

const mockLoadedLibraries = [];

jest.mock("jszip", () => mockLoadedLibraries.push("jszip"));
jest.mock("@exodus/bytes/encoding-lite.js", () => mockLoadedLibraries.push("@exodus/bytes"));

test("the first screen loads no archive or text library, hidden page or recognizer", async () => {
  const { adapters, services } = await startAsLearner({ url: "/" });

  expect(screen.getByRole("button", { name: "Sam" })).toBeOnTheScreen();
  expect(mockLoadedLibraries).toEqual([]);
  expect(services.webViews.getPages()).toEqual([]);
  expect(adapters.textRecognition.recognizedUris).toEqual([]);
});
