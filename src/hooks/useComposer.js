import { useState } from "react";

import { createComposerStore } from "@/store/composer.store";

import { useLatestCallback } from "./useLatestCallback";

/** Creates a composer store for the life of a screen. See `createComposerStore` for the options. */
export function useComposer({ initialText = "", reviewEdit = () => true, onChange } = {}) {
  const reviewLatest = useLatestCallback(reviewEdit);
  const notifyLatest = useLatestCallback(onChange);
  const [composer] = useState(() =>
    createComposerStore({ text: initialText, reviewEdit: reviewLatest, onChange: notifyLatest }),
  );
  return composer;
}
