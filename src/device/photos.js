import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ["images"], exif: false };

/** Returns null for a cancelled pick, and for the error result of `getPendingResultAsync`. */
function getPickedPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}

/** The picker can return HEIC, and keeps GPS tags; decoding and saving again drops both. */
async function reencodePhoto(sourceUri, { maxSizePx }) {
  const context = ImageManipulator.manipulate(sourceUri);
  let original;
  let resized;
  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSizePx) {
      const longerSide = original.width >= original.height ? "width" : "height";
      resized = await context.resize({ [longerSide]: maxSizePx }).renderAsync();
    }
    const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    const { uri, width, height } = await (resized ?? original).saveAsync(saveOptions);
    return { uri, width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const photos = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => getPickedPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickPhoto: async () => getPickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  getPendingPhoto: async () => getPickedPhoto(await ImagePicker.getPendingResultAsync()),
  reencodePhoto,
};
