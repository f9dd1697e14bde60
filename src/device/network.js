import NetInfo from "@react-native-community/netinfo";

// By default NetInfo tests the connection with a request to a Google server every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** An unknown state counts as connected, so that a request is still attempted. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
