import { createContext, useContext, useState } from "react";
import { useStore } from "zustand";

import { createServices } from "@/services";
import { createStores } from "@/store";

const AppContext = createContext(null);

/** Creates the services and stores of one app instance from an entry point's adapters. */
export function AppProvider({ adapters, children }) {
  const [app] = useState(() => {
    const services = createServices(adapters);
    return { services, stores: createStores(services) };
  });
  return <AppContext value={app}>{children}</AppContext>;
}

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}

/** Subscribes to the part of the store `storeName` that `selector` returns. */
export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}

/** The open learner. It is never null on a learner's or an adult's screen. */
export function useLearner() {
  return useAppStore("session", (session) => session.learner);
}

export function useSettings() {
  return useAppStore("session", (session) => session.settings);
}

export function useUpdateSettings() {
  return useAppStore("session", (session) => session.updateSettings);
}

/** Returns the toast store's actions without subscribing to the current toast. */
export function useToast() {
  return useStores().toast.getInitialState();
}
