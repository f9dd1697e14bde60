import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

// The library opens an address outside this list in the browser, so the request filter decides.
const ORIGIN_WHITELIST = ["*"];

const isLocalRequest = ({ url }) => url.startsWith("file://");

/** Runs a local page out of sight. The page can read other files only if `readAccessUri` is set. */
export function WebViewHost({ ref, pageUri, readAccessUri, onMessage, onTerminated }) {
  const handleTermination = () => onTerminated();

  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={ref}
        source={{ uri: pageUri }}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={isLocalRequest}
        allowFileAccess
        allowFileAccessFromFileURLs={Boolean(readAccessUri)}
        allowingReadAccessToURL={readAccessUri}
        cacheEnabled={false}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={handleTermination}
        onContentProcessDidTerminate={handleTermination}
        onRenderProcessGone={handleTermination}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView with no size may be suspended.
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
