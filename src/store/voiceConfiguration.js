/** Keeps the speech service on the open learner's voice and rate. */
export function syncVoiceWithSession({ speech }, sessionStore) {
  sessionStore.subscribe(({ learner, settings }, previous) => {
    if (learner === previous.learner && settings.speechRate === previous.settings.speechRate)
      return;
    if (learner?.id !== previous.learner?.id) speech.stopSpeech();
    const voiceId = learner?.voiceId ?? "";
    speech.configureVoice({ voiceId, rate: settings.speechRate, pronunciations: [] });
  });
}
