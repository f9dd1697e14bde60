import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";

import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { PREVIEW_DIRECTORY } from "../../scripts/lib/paths";

export const DEFAULT_FEED_PORT = 8080;

const HOST = "127.0.0.1";
const DEVELOPMENT_PAGE_PATH = path.join(__dirname, "development.html");

/** Serves the build in dev/dist. Port 0 selects a free port; without `feedUrl`, /feed is 502. */
export function startStaticPreview({ port, feedUrl }) {
  const pagePath = path.join(PREVIEW_DIRECTORY, "index.html");
  if (!fs.existsSync(pagePath)) {
    throw new Error(`${pagePath} does not exist; run "npm run preview:build"`);
  }
  const app = createPreviewApp(feedUrl);
  app.use(express.static(PREVIEW_DIRECTORY, { dotfiles: "allow" }));
  app.use(createPageFallback(pagePath));
  return startListening(app, port);
}

/** Serves a page that loads the dev entry point from the Metro server at `metroUrl`. */
export function startDevelopmentPreview({ port, feedUrl, metroUrl }) {
  const app = createPreviewApp(feedUrl);
  const metroProxy = createProxy(metroUrl);
  app.use(createPageFallback(DEVELOPMENT_PAGE_PATH));
  app.use(metroProxy);
  return startListening(app, port, metroProxy.upgrade);
}

function createPreviewApp(feedUrl) {
  const app = express();
  app.use(
    "/feed",
    feedUrl ? createProxy(feedUrl) : (request, response) => response.sendStatus(502),
  );
  // tesseract.js loads these from a CDN unless it is given local paths.
  app.use("/ocr/core", servePackageDirectory("tesseract.js-core", "."));
  app.use("/ocr/lang", servePackageDirectory("@tesseract.js-data/eng", "4.0.0_best_int"));
  app.use("/ocr", servePackageDirectory("tesseract.js", "dist"));
  return app;
}

function servePackageDirectory(packageName, directory) {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
  return express.static(path.join(packageDirectory, directory), { fallthrough: false });
}

function createProxy(target) {
  function reportProxyError(error, request, response) {
    // `response` is a raw socket for a WebSocket upgrade.
    const canRespond = response.writeHead && !response.headersSent;
    if (!canRespond) return response.destroy();
    response.writeHead(502, { "Content-Type": "text/plain" });
    response.end(`${target} is unreachable: ${error.code}`);
  }
  return createProxyMiddleware({ target, on: { error: reportProxyError } });
}

// A route is a navigation to a path without a file extension; a missing asset stays a 404.
function createPageFallback(pagePath) {
  return (request, response, next) => {
    const isRoute = request.method === "GET" && path.extname(request.path) === "";
    const expectsPage = request.path === "/" || request.get("Accept")?.includes("text/html");
    if (!isRoute || !expectsPage) return next();
    response.sendFile(pagePath, { dotfiles: "allow" });
  };
}

async function startListening(app, port, handleUpgrade) {
  const server = app.listen(port, HOST);
  if (handleUpgrade) server.on("upgrade", handleUpgrade);
  await once(server, "listening");
  return {
    url: `http://${HOST}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
