import { render } from "@testing-library/react-native";
import { WebView } from "react-native-webview";

import { WebViewHost } from "./WebViewHost";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

function renderWebViewProps(props) {
  render(<WebViewHost pageUri="file:///voices/engine.html" {...props} />);
  return WebView.mock.lastCall[0];
}

describe("WebViewHost", () => {
  it("lets a page read the files in readAccessUri", () => {
    expect(renderWebViewProps({ readAccessUri: "file:///voices" })).toMatchObject({
      source: { uri: "file:///voices/engine.html" },
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
      allowingReadAccessToURL: "file:///voices",
    });
  });

  it("gives a page without readAccessUri no access to other files", () => {
    expect(renderWebViewProps().allowFileAccessFromFileURLs).toBe(false);
  });

  it("allows navigation to local files only", () => {
    const { onShouldStartLoadWithRequest } = renderWebViewProps();
    expect(onShouldStartLoadWithRequest({ url: "file:///voices/engine.html" })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: "https://site.example" })).toBe(false);
  });

  it("passes on the text of a message", () => {
    const onMessage = jest.fn();
    renderWebViewProps({ onMessage }).onMessage({ nativeEvent: { data: "ready" } });
    expect(onMessage).toHaveBeenCalledWith("ready");
  });

  it.each(["onContentProcessDidTerminate", "onRenderProcessGone", "onError"])(
    "reports %s as a termination",
    (eventName) => {
      const onTerminated = jest.fn();
      renderWebViewProps({ onTerminated })[eventName]({ nativeEvent: {} });
      expect(onTerminated).toHaveBeenCalledTimes(1);
    },
  );
});
