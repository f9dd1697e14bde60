export const MANIFEST_PATH = "manifest.json";
export const SPEAKER_DATA_PATH = "voice.flitevox";
export const CLIP_DIRECTORY = "clips";

/** Flite selects these by name, which is faster than parsing the same data for each utterance. */
export const COMPILED_SPEAKERS = ["awb", "kal16", "rms", "slt"];

/** The one speaker with no speaker data: Flite cannot write a diphone voice as a .flitevox file. */
export const DIPHONE_SPEAKER = "kal16";

/** The Flite binary, which is installed beside the speech page and the voice directories. */
export const FLITE_FILE_NAME = "flite.wasm";
