/** Keeps the speech service on the open learner's voice, rate and pronunciation list. */
export function syncVoiceWithSession({ speech }, sessionStore, pronunciationStore) {
  function configureVoice() {
    const { learner, settings } = sessionStore.getState();
    speech.configureVoice({
      voiceId: learner?.voiceId,
      rate: settings.speechRate,
      pronunciations: pronunciationStore.getState().entries,
    });
  }

  pronunciationStore.subscribe(configureVoice);
  sessionStore.subscribe(({ learner, settings }, previous) => {
    if (learner?.id !== previous.learner?.id) speech.stopSpeech();
    const hasVoiceChanged = learner?.voiceId !== previous.learner?.voiceId;
    if (hasVoiceChanged || settings.speechRate !== previous.settings.speechRate) configureVoice();
  });
}
