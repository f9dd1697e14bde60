import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import { appendSlash } from "./blobStore";
import { createHiddenFrame } from "./page";

const UNREADABLE_URL = "blob:unreadable";

/** Creates an XMLHttpRequest that reads stored files, within `readAccessUri`, by relative URL. */
function createFileRequestClass(blobStore, { pageUri, readAccessUri }) {
  return class FileRequest extends XMLHttpRequest {
    open(method, url) {
      this.fileUri = new URL(url, pageUri).href;
    }

    async send() {
      const isReadable = readAccessUri && this.fileUri.startsWith(appendSlash(readAccessUri));
      const objectUrl = isReadable ? await blobStore.getObjectUrl(this.fileUri) : null;
      XMLHttpRequest.prototype.open.call(this, "GET", objectUrl ?? UNREADABLE_URL);
      XMLHttpRequest.prototype.send.call(this);
    }
  };
}

/** Hosts a hidden page in an iframe, with the globals that react-native-webview gives it. */
export function createWebViewHost(blobStore, inspector) {
  async function loadPage(frame, { pageUri, readAccessUri, onMessage }) {
    const html = await (await blobStore.readBlob(pageUri)).text();
    if (!frame.isConnected) return;
    const { contentWindow, contentDocument } = frame;
    contentDocument.open();
    contentWindow.XMLHttpRequest = createFileRequestClass(blobStore, { pageUri, readAccessUri });
    contentWindow.ReactNativeWebView = {
      postMessage: (message) => queueMicrotask(() => onMessage(message)),
    };
    contentDocument.write(html);
    contentDocument.close();
  }

  return function WebViewHost({ ref, pageUri, readAccessUri, onMessage, onTerminated }) {
    const frameRef = useRef(null);
    const handleMessage = useEffectEvent((message) => onMessage(message));
    const handleTermination = useEffectEvent(() => onTerminated());

    useImperativeHandle(
      ref,
      () => ({
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, "*"),
      }),
      [],
    );

    useEffect(() => {
      const frame = createHiddenFrame("Hidden page");
      const webView = { pageUri, terminate };

      function removeFrame() {
        frame.remove();
        inspector.webViews.delete(webView);
      }

      function terminate() {
        if (!frame.isConnected) return;
        removeFrame();
        handleTermination();
      }

      frameRef.current = frame;
      document.body.append(frame);
      inspector.webViews.add(webView);
      const page = { pageUri, readAccessUri, onMessage: (message) => handleMessage(message) };
      loadPage(frame, page).catch((error) => {
        terminate();
        throw error;
      });
      return removeFrame;
    }, [pageUri, readAccessUri]);

    return null;
  };
}
