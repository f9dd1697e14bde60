import { Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";

const convertElement = ({ text, frame }) => ({ text, frame: frame ?? null });

async function recognizeWithMlKit(jpegUri) {
  const { default: TextRecognition } = await import("@react-native-ml-kit/text-recognition");
  const { blocks } = await TextRecognition.recognize(jpegUri);
  const lines = blocks
    .flatMap((block) => block.lines)
    .map((line) => ({ ...convertElement(line), words: line.elements.map(convertElement) }));
  return { lines };
}

export const textRecognition = {
  /** Uses Vision on iOS, where ML Kit is not linked because its usage reports cannot be removed. */
  async recognizeText(jpegUri) {
    if (!jpegUri.startsWith("file://")) {
      throw new TypeError(`jpegUri must start with file://, received ${jpegUri}`);
    }
    if (Platform.OS === "ios") return letterlarkDevice.recognizeText(jpegUri);
    return recognizeWithMlKit(jpegUri);
  },
};
