const JPEG_URI = "file:///cache/page.jpg";
const FRAME = { left: 10, top: 20, width: 30, height: 40 };
const VISION_RESULT = { lines: [{ text: "Vision", frame: FRAME, words: [] }] };

const mockLoadMlKit = jest.fn();
const mockRecognizeWithMlKit = jest.fn();
const mockRecognizeWithVision = jest.fn(async () => VISION_RESULT);

jest.mock("expo", () => ({
  requireNativeModule: () => ({ recognizeText: mockRecognizeWithVision }),
}));
jest.mock("@react-native-ml-kit/text-recognition", () => {
  mockLoadMlKit();
  return { __esModule: true, default: { recognize: mockRecognizeWithMlKit } };
});

function loadAdapter(platformName) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.replaceProperty(require("react-native").Platform, "OS", platformName);
  return require("./textRecognition").textRecognition;
}

describe("textRecognition", () => {
  it("uses Vision on iOS and never loads ML Kit", async () => {
    expect(await loadAdapter("ios").recognizeText(JPEG_URI)).toBe(VISION_RESULT);
    expect(mockLoadMlKit).not.toHaveBeenCalled();
  });

  it("loads ML Kit on Android only when a scan starts", async () => {
    const textRecognition = loadAdapter("android");
    mockRecognizeWithMlKit.mockResolvedValue({ blocks: [] });
    expect(mockLoadMlKit).not.toHaveBeenCalled();

    await textRecognition.recognizeText(JPEG_URI);

    expect(mockLoadMlKit).toHaveBeenCalledTimes(1);
  });

  it("flattens ML Kit's blocks and reports a missing frame as null", async () => {
    const textRecognition = loadAdapter("android");
    const elements = [{ text: "A", frame: FRAME }, { text: "B" }];
    mockRecognizeWithMlKit.mockResolvedValue({ blocks: [{ lines: [{ text: "A B", elements }] }] });

    const words = [
      { text: "A", frame: FRAME },
      { text: "B", frame: null },
    ];
    expect(await textRecognition.recognizeText(JPEG_URI)).toEqual({
      lines: [{ text: "A B", frame: null, words }],
    });
  });

  it("rejects a bare path before it reaches native code", async () => {
    await expect(loadAdapter("ios").recognizeText("/cache/page.jpg")).rejects.toThrow("file://");
    expect(mockRecognizeWithVision).not.toHaveBeenCalled();
  });
});
