import { t } from "@/i18n";

import { useAction } from "./useAction";
import { useLearner, useServices, useToast } from "./useApp";

/** Returns the action of a Save key, which adds the text of `composer` to the Scrapbook. */
export function useSaveToScrapbook(composer) {
  const { scrapbook } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();

  const [saveText] = useAction(async () => {
    const { text } = composer.getState();
    if (text.trim() === "") return showToast(t("board.nothingToSave"), { tone: "info" });
    await scrapbook.addEntry(learner.id, text);
    showToast(t("board.saved"));
  });
  return saveText;
}
