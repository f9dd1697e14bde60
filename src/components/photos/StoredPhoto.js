import { Image } from "react-native";

import { usePhotoUri } from "@/hooks/usePhotoUri";

/** Shows the stored photo at the relative `path`, or `fallback` if its file is missing. */
export function StoredPhoto({ path, fallback = null, style, resizeMode = "cover" }) {
  const { uri, isMissing, markMissing } = usePhotoUri(path);
  if (!uri) return isMissing ? fallback : null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri }}
      resizeMode={resizeMode}
      onError={markMissing}
      style={style}
    />
  );
}
