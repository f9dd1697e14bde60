// Screens draw their own headers. A swipe must never close a board, and keys must not slide.
export const STACK_OPTIONS = { headerShown: false, gestureEnabled: false, animation: "none" };
