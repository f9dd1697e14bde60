import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

/**
 * A WebViewHost that renders nothing. Its `pages` array gains an entry for each loaded page, through
 * which a test acts as that page: `{ pageUri, readAccessUri, isMounted, receivedMessages, onReceive,
 * emitMessage(message), terminate() }`.
 * @param {{ onPageLoad?: (page: object) => void }} [options] `onPageLoad` runs for each page; it
 *   can set `page.onReceive` to answer the app's messages.
 */
export function createFakeWebViewHost({ onPageLoad } = {}) {
  const pages = [];

  function FakeWebViewHost({ ref, pageUri, readAccessUri, onMessage, onTerminated }) {
    const pageRef = useRef(null);
    const handleMessage = useEffectEvent((message) => onMessage(message));
    const handleTermination = useEffectEvent(() => onTerminated());

    useImperativeHandle(
      ref,
      () => ({
        postMessage(message) {
          pageRef.current?.receivedMessages.push(message);
          pageRef.current?.onReceive?.(message);
        },
      }),
      [],
    );

    useEffect(() => {
      const page = {
        pageUri,
        readAccessUri,
        isMounted: true,
        receivedMessages: [],
        onReceive: null,
        emitMessage: (message) => handleMessage(message),
        terminate: () => handleTermination(),
      };
      pageRef.current = page;
      pages.push(page);
      onPageLoad?.(page);
      return () => {
        page.isMounted = false;
      };
    }, [pageUri, readAccessUri]);

    return null;
  }

  return Object.assign(FakeWebViewHost, { pages });
}
