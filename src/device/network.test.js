import NetInfo from "@react-native-community/netinfo";

import { network } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe("network", () => {
  it("turns off NetInfo's request to a third-party server", () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])("reports isConnected %p as %p", (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
