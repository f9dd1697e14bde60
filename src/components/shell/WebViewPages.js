import { useSyncExternalStore } from "react";

import { useServices } from "@/hooks/useApp";

/** Mounts a hidden host for each page that `services.webViews` has open. */
export function WebViewPages() {
  const { adapters, webViews } = useServices();
  const { WebViewHost } = adapters;
  const pages = useSyncExternalStore(webViews.subscribe, webViews.getPages);
  return pages.map(({ id, hostRef, hostProps }) => (
    <WebViewHost key={id} ref={hostRef} {...hostProps} />
  ));
}
