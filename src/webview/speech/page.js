import { serveRequests } from "../pageBridge";
import { createRequestHandlers } from "./requestHandlers";

// XMLHttpRequest, because fetch does not accept file:// URLs.
function readFile(relativeUrl) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("GET", relativeUrl);
    request.responseType = "arraybuffer";
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new Error(`Cannot read ${relativeUrl}`));
    request.send();
  });
}

serveRequests(createRequestHandlers(readFile));
