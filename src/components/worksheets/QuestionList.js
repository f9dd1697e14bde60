import { useImperativeHandle, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import * as drafts from "@/domain/worksheets/draft";
import { MAX_QUESTION_COUNT } from "@/domain/worksheets/draftRules";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { AddPhotoPage } from "./AddPhotoPage";
import { QuestionCard } from "./QuestionCard";
import { QuestionMenu } from "./QuestionMenu";

function NoQuestions({ editor: { draft, editDraft } }) {
  const lineCount = drafts.listPassageLines(draft).length;
  if (lineCount === 0 || lineCount > MAX_QUESTION_COUNT) {
    return <Banner accent="settings" text={t("worksheets.review.noQuestions")} />;
  }
  return (
    <Banner
      accent="settings"
      title={t("worksheets.review.noQuestions")}
      text={t("worksheets.review.noQuestionsText")}
      action={{
        label: t("worksheets.review.convertPassage"),
        onPress: () => editDraft(drafts.convertPassageToQuestions),
      }}
    />
  );
}

/** The editable questions, below `header`. `ref.showProblem(problem)` scrolls to a problem. */
export function QuestionList({ ref, editor, header, canAddPage }) {
  const { draft, editDraft, getProblemText } = editor;
  const { pagePadding } = useScreenSize();
  const listRef = useRef(null);
  const [menuIndex, setMenuIndex] = useState(null);
  // The card with this key takes the focus, and so scrolls into view, as soon as it is mounted.
  const [focusKey, setFocusKey] = useState(null);

  useImperativeHandle(ref, () => ({
    showProblem({ index }) {
      if (index === undefined) {
        listRef.current.scrollToOffset({ offset: 0 });
        return;
      }
      listRef.current.scrollToIndex({ index, animated: false });
      setFocusKey(draft.questions[index].key);
    },
  }));

  function insertQuestion(index) {
    setFocusKey(draft.nextKey);
    editDraft(drafts.insertQuestion, index);
  }

  const changeQuestion = useLatestCallback((index, changes) =>
    editDraft(drafts.updateQuestion, index, changes),
  );
  const clearFocusKey = useLatestCallback(() => setFocusKey(null));

  const renderQuestion = ({ item, index }) => (
    <QuestionCard
      question={item}
      index={index}
      isPractice={draft.mode === "practice"}
      needsFocus={item.key === focusKey}
      promptError={getProblemText("prompt", index)}
      expectedError={getProblemText("expected", index)}
      onChange={changeQuestion}
      onOpenMenu={setMenuIndex}
      onFocused={clearFocusKey}
    />
  );
  const footer = (
    <Column>
      <Button
        icon="add"
        label={t("worksheets.review.addQuestion")}
        onPress={() => insertQuestion(draft.questions.length)}
      />
      {canAddPage && (
        <AddPhotoPage draft={draft} onAdd={(page) => editDraft(drafts.appendDraft, page)} />
      )}
    </Column>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={draft.questions}
        keyExtractor={(question) => String(question.key)}
        renderItem={renderQuestion}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoQuestions editor={editor} />}
        ListFooterComponent={footer}
        initialNumToRender={6}
        windowSize={9}
        // Android drops the focus of an input that is clipped.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({
            offset: index * (averageItemLength + SPACING.md),
            animated: false,
          })
        }
        contentContainerStyle={[styles.content, { padding: pagePadding }]}
      />
      <QuestionMenu
        draft={draft}
        index={menuIndex}
        editDraft={editDraft}
        onInsert={insertQuestion}
        onClose={() => setMenuIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: 860, alignSelf: "center", gap: SPACING.md },
});
