import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";

import { AppProvider } from "@/hooks/useApp";

/** Starts the app on the `adapters` of an entry point. */
export function registerApp(adapters) {
  const routes = require.context("../app", true, /\.js$/);
  const { LayoutRoot } = adapters;

  function App() {
    return (
      <AppProvider adapters={adapters}>
        <LayoutRoot>
          <ExpoRoot context={routes} />
        </LayoutRoot>
      </AppProvider>
    );
  }

  SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
