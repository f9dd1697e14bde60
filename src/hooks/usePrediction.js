import { useEffect } from "react";

import { getCompletedSentence } from "@/domain/message";

import { useLearner, useServices, useSettings, useToast } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";
import { useQuery } from "./useQuery";

/**
 * Loads the open learner's predictor, and teaches it the messages of `composer` that are spoken.
 * While word prediction is off it reads and stores nothing.
 * @returns {{ predictorQuery: object, learnSpokenText: (text: string) => Promise<void> }}
 */
export function usePrediction(composer) {
  const { prediction } = useServices();
  const { showSaveError } = useToast();
  const learner = useLearner();
  const { wordPrediction, speakSentences } = useSettings();

  const predictorQuery = useQuery(
    async () => (wordPrediction ? prediction.loadPredictor(learner.id) : undefined),
    wordPrediction ? learner.id : "",
  );

  const learnSpokenText = useLatestCallback(async (text) => {
    if (!wordPrediction || text === "") return;
    await prediction.learnMessage(learner.id, text).catch(showSaveError);
    await predictorQuery.reload();
  });

  useEffect(() => {
    if (!wordPrediction) return undefined;
    return composer.subscribe(({ text }, previous) => {
      if (text === "") prediction.startNewMessage(learner.id);
      const isOneCharacterTyped = text.length === previous.text.length + 1;
      if (speakSentences && isOneCharacterTyped && getCompletedSentence(text))
        learnSpokenText(text);
    });
  }, [composer, learner, learnSpokenText, prediction, speakSentences, wordPrediction]);

  return { predictorQuery, learnSpokenText };
}
