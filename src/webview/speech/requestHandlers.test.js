import { readFliteWasm } from "../../../scripts/voices/flitePackage";
import manifestV1 from "../../../test/fixtures/voice-manifest-v1.json";
import { measureWav } from "../../../test/measureWav";
import { createRequestHandlers } from "./requestHandlers";
import { createSynthesizer } from "./synthesizer";

async function speakHello(manifestFields, bytesByUrl) {
  const handlers = createRequestHandlers(async (url) => bytesByUrl[url]);
  await handlers.loadVoice({ manifest: { ...manifestV1, ...manifestFields } });
  return measureWav(Buffer.from(await handlers.synthesizeUtterance({ text: "hello" }), "base64"));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a speaker that the app does not know speaks from its voice file's data", async () => {
  const fliteBytes = await readFliteWasm();
  const speakerData = await (await createSynthesizer(fliteBytes)).exportSpeaker("awb");
  const bytesByUrl = { "flite.wasm": fliteBytes, "maya/voice.flitevox": speakerData };

  const fromData = await speakHello({ id: "maya", speaker: "maya" }, bytesByUrl);

  expect(fromData).toEqual(await speakHello({ speaker: "awb" }, bytesByUrl));
});
