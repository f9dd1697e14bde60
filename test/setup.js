import { View } from "react-native";

import { getTestRect } from "./support/layout";

// React Native's mock View performs no layout and lacks this method of the real one.
View.prototype.getBoundingClientRect = function getBoundingClientRect() {
  return getTestRect(this.props);
};
