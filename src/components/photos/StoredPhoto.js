import { useEffect, useState } from "react";
import { Image } from "react-native";

import { useServices } from "@/hooks/useApp";

/** Shows the stored photo at the relative `path`, or `fallback` if its file is missing. */
export function StoredPhoto({ path, fallback = null, style, resizeMode = "cover" }) {
  const { photos } = useServices();
  const [source, setSource] = useState({ path: null, uri: null });

  useEffect(() => {
    let isCurrent = true;
    const showUri = (uri) => isCurrent && setSource({ path, uri });
    photos.getDisplayUri(path).then(showUri, () => showUri(null));
    return () => {
      isCurrent = false;
    };
  }, [photos, path]);

  if (source.path !== path) return null;
  if (!source.uri) return fallback;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: source.uri }}
      resizeMode={resizeMode}
      onError={() => setSource({ path, uri: null })}
      style={style}
    />
  );
}
