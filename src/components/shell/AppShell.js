import { useFonts } from "expo-font";
import { SplashScreen, useSegments } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";

import { Toast, ToastAnnouncer } from "@/components/ui/Toast";
import { useAppStore } from "@/hooks/useApp";
import { useGateLocking } from "@/hooks/useGateLocking";
import { ColorsContext, useColors } from "@/hooks/useTheme";
import { useTouchResponder } from "@/hooks/useTouchResponder";
import { HIGH_CONTRAST_COLORS, LIGHT_COLORS } from "@/theme/colors";
import { FONT_FILES } from "@/theme/fontFiles";

import { ErrorBoundary } from "./ErrorBoundary";
import { RecoveryScreen } from "./RecoveryScreen";
import { SpeechFailureNotice } from "./SpeechFailureNotice";
import { WebViewPages } from "./WebViewPages";

/** Applies the open learner's theme everywhere but on the picker, which all learners share. */
function ThemeProvider({ children }) {
  const isHighContrast = useAppStore("session", (session) => session.settings.highContrast);
  const segments = useSegments();
  const isSharedScreen = segments.length === 0 || segments.includes("add-learner");
  const colors = isHighContrast && !isSharedScreen ? HIGH_CONTRAST_COLORS : LIGHT_COLORS;
  useGateLocking();
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

function TouchSurface({ children }) {
  const colors = useColors();
  const responderProps = useTouchResponder();
  return (
    <View
      testID="touch-surface"
      {...responderProps}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      <StatusBar style={colors.statusBarStyle} />
      {children}
    </View>
  );
}

/** Starts the app, and surrounds its routes with the theme, touch handling and failure screens. */
export function AppShell({ children }) {
  const { status, error, startApp, finishStartup } = useAppStore("startup", (startup) => startup);
  // If the fonts fail to load, the app starts in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarted = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startApp();
  }, [startApp]);

  useEffect(() => {
    if (!isStarted) return;
    SplashScreen.hideAsync();
    finishStartup();
  }, [isStarted, finishStartup]);

  if (!isStarted) return null;
  return (
    <ThemeProvider>
      <TouchSurface>
        {status === "failed" ? (
          <RecoveryScreen cause="database" error={error} onRetry={startApp} />
        ) : (
          <ErrorBoundary>{children}</ErrorBoundary>
        )}
        <Toast />
        <ToastAnnouncer />
        <SpeechFailureNotice />
        <WebViewPages />
      </TouchSurface>
    </ThemeProvider>
  );
}
