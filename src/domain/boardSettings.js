export const DEFAULT_BOARD_SETTINGS = {
  onTouch: true,
  confirmMs: 400,
  tapGuardMs: 300,
  speakFeedback: true,
  speakWords: true,
  speakSentences: true,
  hapticFeedback: false,
  clickFeedback: false,
  highContrast: false,
  sentenceCase: false,
  showQuickWords: true,
  speechRate: 1,
  support: "low",
  autoSwap: true,
  autoReset: true,
  practiceShowsWord: false,
  holdMs: 0,
  scanMode: "off",
  scanIntervalMs: 1000,
  scanSpeaksCues: false,
  scanUsesScreen: true,
  hardwareKeyboard: false,
  wordPrediction: false,
};

/** Inclusive bounds of the numeric settings, and the step of their controls. */
export const SETTING_RANGES = {
  confirmMs: { min: 0, max: 2000, step: 100 },
  tapGuardMs: { min: 0, max: 1500, step: 50 },
  speechRate: { min: 0.5, max: 1.2, step: 0.1 },
  holdMs: { min: 0, max: 2000, step: 100 },
  scanIntervalMs: { min: 300, max: 5000, step: 100 },
};
