import { render, screen } from "@testing-library/react-native";

import { LayoutRoot } from "./LayoutRoot";

// The export is marked experimental, so an update of React Native may rename it.
test("LayoutRoot selects strict layout conformance", () => {
  render(<LayoutRoot />);
  expect(screen.root.type).toBe("LayoutConformance");
  expect(screen.root.props.mode).toBe("strict");
});
