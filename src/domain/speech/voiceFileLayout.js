export const MANIFEST_PATH = "manifest.json";
export const SPEAKER_DATA_PATH = "voice.flitevox";
export const CLIP_DIRECTORY = "clips";

/** A diphone speaker, which Flite cannot write as a .flitevox file and selects by name. */
export const BUILT_IN_SPEAKER = "kal16";

/** The Flite binary, which is installed beside the speech page and the voice directories. */
export const FLITE_FILE_NAME = "flite.wasm";
