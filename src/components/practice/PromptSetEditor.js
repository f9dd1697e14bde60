import { useState } from "react";

import { EditorScreen } from "@/components/exercise/EditorScreen";
import { getProblemText } from "@/components/exercise/problemText";
import { Badge } from "@/components/ui/Badge";
import { Card, SectionCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { ScrollBody } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { MAX_ANSWER_LENGTH } from "@/domain/lessons/customLesson";
import {
  findPromptSetProblems,
  MAX_ITEM_COUNT,
  parsePromptItems,
} from "@/domain/practice/promptSet";
import { ROUND_LENGTH } from "@/domain/practice/round";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

function ItemPreview({ items }) {
  return (
    <SectionCard
      title={t("practice.editor.count", { itemCount: items.length, max: MAX_ITEM_COUNT })}
      description={items.length < ROUND_LENGTH ? t("practice.editor.repeats") : undefined}
    >
      <Row wraps gap="sm">
        {items.slice(0, MAX_ITEM_COUNT).map((item) => (
          <Badge key={item} accent="practice" label={item.slice(0, MAX_ANSWER_LENGTH)} />
        ))}
      </Row>
    </SectionCard>
  );
}

/** @param {{ promptSet: { id?: string, name: string, items: string[] } }} props */
export function PromptSetEditor({ promptSet }) {
  const { practice } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();
  const storedText = promptSet.items.join("\n");
  const [name, setName] = useState(promptSet.name);
  const [text, setText] = useState(storedText);
  const [showsMissing, setShowsMissing] = useState(false);
  const draft = { name, items: parsePromptItems(text) };
  const problems = findPromptSetProblems(draft);

  function validateDraft() {
    const problem = problems.name ?? problems.items;
    setShowsMissing(true);
    if (problem) showToast(getProblemText(problem), { tone: "error" });
    return !problem;
  }

  const createSets = (learnerIds) => practice.createPromptSets(learnerIds, draft);
  const saveSet = () =>
    promptSet.id ? practice.updatePromptSet(promptSet.id, draft) : createSets([learner.id]);

  return (
    <EditorScreen
      feature="practice"
      icon="heart"
      storedName={promptSet.id && promptSet.name}
      hasChanges={name !== promptSet.name || text !== storedText}
      validate={validateDraft}
      onSave={saveSet}
      onCopy={createSets}
      onDelete={() => practice.deletePromptSet(promptSet.id)}
    >
      <ScrollBody>
        <Card>
          <TextField
            label={t("practice.editor.name")}
            placeholder={t("practice.editor.namePlaceholder")}
            value={name}
            error={showsMissing || name ? getProblemText(problems.name) : undefined}
            onChangeText={setName}
          />
          <TextField
            label={t("practice.editor.items")}
            hint={t("practice.editor.itemsHint")}
            rowCount={7}
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            error={showsMissing || text.trim() ? getProblemText(problems.items) : undefined}
            onChangeText={setText}
          />
        </Card>
        {draft.items.length > 0 && <ItemPreview items={draft.items} />}
      </ScrollBody>
    </EditorScreen>
  );
}
