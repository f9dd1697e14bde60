import { createDeviceOption } from "./voiceOptions";

test.each([
  ["en_AU", "Australian English"],
  ["en-NG", "English (en-NG)"],
  ["fr-FR", "Other language (fr-FR)"],
])("describes a voice of locale %s as %s", (locale, expected) => {
  expect(createDeviceOption({ id: "voice-1", name: "Ada", locale }, 0).description).toBe(expected);
});
