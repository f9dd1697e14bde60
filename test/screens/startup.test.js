import { screen } from "@testing-library/react-native";

import { startAsLearner } from "../support";

const mockLoadedLibraries = [];

jest.mock("jszip", () => mockLoadedLibraries.push("jszip"));

test("the first screen loads no archive library, hidden page or recognizer", async () => {
  const { adapters, services } = await startAsLearner({ url: "/" });

  expect(screen.getByRole("button", { name: "Sam" })).toBeOnTheScreen();
  expect(mockLoadedLibraries).toEqual([]);
  expect(services.webViews.getPages()).toEqual([]);
  expect(adapters.textRecognition.recognizedUris).toEqual([]);
});
