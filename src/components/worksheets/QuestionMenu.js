import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Sheet } from "@/components/ui/Sheet";
import * as drafts from "@/domain/worksheets/draft";
import { useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

function SplitSheet({ parts, onSplit, onClose }) {
  const [firstPart, ...laterParts] = parts;
  return (
    <Sheet title={t("worksheets.questionMenu.splitTitle")} onClose={onClose}>
      <AppText>{firstPart.text}</AppText>
      <Column gap="xs">
        {laterParts.map(({ text, offset }) => (
          <ListRow key={offset} icon="cut-outline" label={text} onPress={() => onSplit(offset)} />
        ))}
      </Column>
    </Sheet>
  );
}

/** Reorders, joins, splits or deletes the question at `index`. It is open while `index` is set. */
export function QuestionMenu({ draft, index, editDraft, onInsert, onClose }) {
  const { showUndoToast } = useToast();
  const [splitIndex, setSplitIndex] = useState(null);

  if (splitIndex !== null) {
    const splitAt = (offset) => {
      editDraft(drafts.splitQuestion, splitIndex, offset);
      setSplitIndex(null);
    };
    const parts = drafts.listPromptParts(draft.questions[splitIndex].prompt);
    return <SplitSheet parts={parts} onSplit={splitAt} onClose={() => setSplitIndex(null)} />;
  }
  if (index === null) return null;

  const question = draft.questions[index];
  const number = index + 1;
  const hasNext = number < draft.questions.length;
  const canSplit = drafts.listPromptParts(question.prompt).length > 1;
  const couldBePassage = question.prompt !== "" && question.expected === "";

  function deleteQuestion() {
    editDraft(drafts.removeQuestion, index);
    showUndoToast(t("worksheets.questionMenu.deleted", { number }), () =>
      editDraft(drafts.insertQuestion, index, question),
    );
  }

  function createItem(name, icon, onPress) {
    return { label: t(`worksheets.questionMenu.${name}`), icon, onPress };
  }

  const moveBy = (offset) => editDraft(drafts.moveQuestion, index, index + offset);
  const mergeWithNext = () => editDraft(drafts.mergeWithNextQuestion, index);
  const moveToPassage = () => editDraft(drafts.moveQuestionToPassage, index);
  const items = [
    index > 0 && createItem("moveUp", "arrow-up", () => moveBy(-1)),
    hasNext && createItem("moveDown", "arrow-down", () => moveBy(1)),
    createItem("insert", "add", () => onInsert(index + 1)),
    hasNext && createItem("merge", "git-merge-outline", mergeWithNext),
    canSplit && createItem("split", "cut-outline", () => setSplitIndex(index)),
    couldBePassage && createItem("moveToPassage", "reader-outline", moveToPassage),
    { label: t("common.delete"), icon: "trash-outline", accent: "danger", onPress: deleteQuestion },
  ];
  const title = t("worksheets.review.question", { number });
  return <MenuSheet title={title} items={items.filter(Boolean)} onClose={onClose} />;
}
