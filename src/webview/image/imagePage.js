// Entry point of the hidden page that converts imported symbols; scripts/assets/image-page.js
// bundles it. The native image libraries read no SVG, and turn a transparent background black.
import { serveRequests } from "../pageBridge";

const JPEG_QUALITY = 0.85;

async function loadImage(dataUri) {
  const image = new Image();
  image.src = dataUri;
  await image.decode();
  return image;
}

/** Returns the image as a base64 JPEG on white. An SVG in an <img> loads nothing and runs no script. */
async function convertToJpeg({ dataUri, maxSizePx }) {
  const image = await loadImage(dataUri);
  // An SVG may have no size of its own.
  const width = image.naturalWidth || maxSizePx;
  const height = image.naturalHeight || maxSizePx;
  const maxScale = dataUri.startsWith("data:image/svg") ? Infinity : 1;
  const scale = Math.min(maxScale, maxSizePx / Math.max(width, height));

  const canvas = document.createElement("canvas");
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",")[1];
}

serveRequests({ convertToJpeg });
