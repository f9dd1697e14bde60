import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { getAttemptStatus } from "@/domain/grading/scoring";
import { useScreenSize } from "@/hooks/useScreenSize";
import { SPACING } from "@/theme/tokens";

import { AnswerCard } from "./AnswerCard";
import { AttemptNotices } from "./AttemptNotices";
import { AttemptRecord } from "./AttemptRecord";
import { CommentSheet } from "./CommentSheet";
import { ScoreTotal } from "./ScoreTotal";

/**
 * An attempt's answers, with their marks and the running total. Give it the attempt's id as `key`.
 * @param {object} props
 * @param {object} props.actions From `useAttemptMarking`.
 * @param {import("react").ReactNode} [props.nextButton] Stands beside the total.
 */
export function AttemptMarker({ attempt, actions, nextButton }) {
  const { pagePadding, isShort } = useScreenSize();
  const listRef = useRef(null);
  const [commentIndex, setCommentIndex] = useState(null);
  const canMark = ["submitted", "marked"].includes(getAttemptStatus(attempt));

  // Void is at the end of the list, and the banner with Restore at its start.
  useEffect(() => {
    if (attempt.voidedAt) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [attempt.voidedAt]);

  const renderAnswer = ({ item: answer, index }) => (
    <AnswerCard
      answer={answer}
      number={index + 1}
      canMark={canMark}
      onMark={(mark) => actions.setMarks([answer.id], mark)}
      onEditComment={() => setCommentIndex(index)}
    />
  );
  const paddingY = isShort ? SPACING.sm : SPACING.lg;

  return (
    <Column fills gap={null} style={styles.pane}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={attempt.answers}
        renderItem={renderAnswer}
        windowSize={5}
        ListHeaderComponent={
          <AttemptNotices attempt={attempt} canMark={canMark} actions={actions} />
        }
        ListFooterComponent={canMark ? <AttemptRecord attempt={attempt} actions={actions} /> : null}
        contentContainerStyle={[styles.list, { paddingHorizontal: pagePadding }]}
      />
      {(canMark || nextButton) && (
        <Column style={[styles.total, { paddingHorizontal: pagePadding, paddingBottom: paddingY }]}>
          <ScoreTotal attempt={attempt}>{nextButton}</ScoreTotal>
        </Column>
      )}
      {commentIndex !== null && (
        <CommentSheet
          answer={attempt.answers[commentIndex]}
          number={commentIndex + 1}
          onSave={(comment) => actions.setComment(attempt.answers[commentIndex].id, comment)}
          onClose={() => setCommentIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { alignSelf: "center", width: "100%", maxWidth: 980 },
  total: { paddingTop: SPACING.sm },
  list: { gap: SPACING.md, paddingVertical: SPACING.md },
});
