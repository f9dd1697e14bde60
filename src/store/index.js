import { createGateStore } from "./gate.store";
import { createKeyInputStore } from "./keyInput.store";
import { createSessionStore } from "./session.store";
import { createStartupStore } from "./startup.store";
import { createToastStore } from "./toast.store";
import { syncVoiceWithSession } from "./voiceConfiguration";

/** Creates the stores of one app instance. */
export function createStores(services) {
  const toast = createToastStore();
  const session = createSessionStore(services, toast);
  syncVoiceWithSession(services, session);

  return {
    toast,
    session,
    gate: createGateStore(services),
    keyInput: createKeyInputStore(services, session),
    startup: createStartupStore(services, { session, toast }),
  };
}
