import { useEffect, useState } from "react";

import { useServices } from "./useApp";

/**
 * Resolves the stored photo at the relative `path` for an image component.
 * @returns {{ uri: ?string, isMissing: boolean, markMissing: Function }} `uri` is null until then.
 */
export function usePhotoUri(path) {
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

  const isResolved = source.path === path;
  return {
    uri: isResolved ? source.uri : null,
    isMissing: isResolved && !source.uri,
    markMissing: () => setSource({ path, uri: null }),
  };
}
