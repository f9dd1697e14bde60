const PREMIUM_PREFIX = "premium:";

/**
 * Returns the learner `voiceId` that selects a premium voice. Any other `voiceId` is a system
 * voice's own id, or "" for the default voice.
 * @param {string} premiumId The id in the feed and in the voice file.
 */
export function formatPremiumVoiceId(premiumId) {
  return PREMIUM_PREFIX + premiumId;
}

/**
 * Returns the premium id within a learner's `voiceId`, or null for a system voice.
 * @param {string} voiceId
 */
export function parsePremiumVoiceId(voiceId) {
  return voiceId.startsWith(PREMIUM_PREFIX) ? voiceId.slice(PREMIUM_PREFIX.length) : null;
}
