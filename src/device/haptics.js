import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const haptics = {
  /** Returns at once, so that a key press never waits for the motor. */
  pulse() {
    impactAsync(ImpactFeedbackStyle.Medium);
  },
};
