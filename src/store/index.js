import { createBoardReviewStore } from "./boardReview.store";
import { createBounceFilter } from "./bounceFilter";
import { createGateStore } from "./gate.store";
import { connectKeyboard } from "./keyboardInput";
import { createKeyInputStore } from "./keyInput.store";
import { createPronunciationStore } from "./pronunciations.store";
import { createScannerStore } from "./scanner.store";
import { createSessionStore } from "./session.store";
import { createStartupStore } from "./startup.store";
import { createToastStore } from "./toast.store";
import { syncVoiceWithSession } from "./voiceConfiguration";
import { createVoiceStore } from "./voices.store";

/** Creates the stores of one app instance. */
export function createStores(services) {
  const toast = createToastStore();
  const session = createSessionStore(services, toast);
  const keyInput = createKeyInputStore(services, session);
  const gate = createGateStore(services);
  const scanner = createScannerStore(services, { session, keyInput, toast });
  connectKeyboard(services, { session, keyInput, scanner });
  const pronunciations = createPronunciationStore(services, session);
  syncVoiceWithSession(services, session, pronunciations);

  return {
    toast,
    session,
    pronunciations,
    voices: createVoiceStore(services),
    boardReview: createBoardReviewStore(),
    gate,
    keyInput,
    bounceFilter: createBounceFilter({ session, gate, keyInput }),
    scanner,
    startup: createStartupStore(services, { session, toast }),
  };
}
