/** Keeps the list of open hidden pages. The `WebViewPages` component mounts a host for each. */
export function createWebViewService() {
  const listeners = new Set();
  let pages = [];
  let nextPageId = 1;

  function setPages(nextPages) {
    pages = nextPages;
    listeners.forEach((listener) => listener());
  }

  return {
    getPages: () => pages,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Mounts a hidden WebView. Post to it only after the page has sent its first message.
     * @param {{ pageUri: string, readAccessUri?: string, onMessage: Function,
     *   onTerminated: Function }} hostProps
     */
    openPage(hostProps) {
      const page = { id: nextPageId++, hostProps, hostRef: { current: null } };
      setPages([...pages, page]);
      return {
        postMessage: (message) => page.hostRef.current?.postMessage(message),
        close: () => setPages(pages.filter((openPage) => openPage !== page)),
      };
    },
  };
}
