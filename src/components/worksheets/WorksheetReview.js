import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import {
  DiscardDialog,
  UnsavedChangesGuard,
  useLeaveAfterSave,
} from "@/components/ui/UnsavedChangesGuard";
import { isFilledQuestion } from "@/domain/worksheets/draftRules";
import { useAction } from "@/hooks/useAction";
import { useLearner, useToast } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";
import { useWorksheetDraft } from "@/hooks/useWorksheetDraft";
import { t } from "@/i18n";

import { QuestionList } from "./QuestionList";
import { WorksheetDetails } from "./WorksheetDetails";

const MIN_TWO_PANE_WIDTH = 960;

/**
 * The one screen on which a worksheet is checked before it is stored, whatever its source.
 * @param {object} props
 * @param {import("@/domain/worksheets/draft").Draft} props.initialDraft
 * @param {{ code: string, values?: object }[]} [props.notices]
 * @param {boolean} [props.isStored] The draft is an edit of a stored worksheet.
 * @param {(draft: object) => Promise<*>} props.onSave
 * @param {Function} [props.onBack] Returns to the source of the draft, instead of closing the screen.
 */
export function WorksheetReview({ initialDraft, notices = [], isStored, onSave, onBack }) {
  const learner = useLearner();
  const styles = useStyles(createStyles);
  const { width, isShort, isWide } = useScreenSize();
  const { showToast } = useToast();
  const goBack = useGoBack("/worksheets");
  const [isLeaving, leaveScreen] = useLeaveAfterSave(goBack);
  const editor = useWorksheetDraft(initialDraft);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const listRef = useRef(null);
  const { draft } = editor;
  const questionCount = draft.questions.filter(isFilledQuestion).length;
  const hasImportedText = !isStored && (questionCount > 0 || draft.passage !== "");
  // On a phone in landscape, stacked details would push every question off the screen.
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH || (isShort && isWide);

  const [saveWorksheet, isSaving] = useAction(async () => {
    if (isLeaving) return;
    const problem = editor.revealProblems();
    if (problem) listRef.current.showProblem(problem);
    // The service refuses a draft with a problem, and its error becomes the toast.
    await onSave(draft);
    showToast(t("worksheets.review.saved"));
    leaveScreen();
  });

  function requestBack() {
    if (!onBack) goBack();
    else if (editor.isEdited) setIsConfirmingBack(true);
    else onBack();
  }

  const status = t(`worksheets.review.${isStored ? "editSubtitle" : "subtitle"}`);
  const header = (
    <ScreenHeader
      icon="document-text"
      accent="worksheets"
      title={t(`worksheets.review.${isStored ? "editTitle" : "title"}`)}
      subtitle={`${learner.name} · ${status}`}
      onBack={requestBack}
    />
  );
  const footer = (
    <Bar edge="bottom" isActionBar>
      <Button
        label={t(isStored ? "common.cancel" : "worksheets.review.discard")}
        onPress={goBack}
      />
      <Button
        variant="primary"
        icon="checkmark"
        label={t("worksheets.review.save", { count: questionCount })}
        isBusy={isSaving}
        onPress={saveWorksheet}
        style={styles.saveButton}
      />
    </Bar>
  );
  const details = (
    <WorksheetDetails
      editor={editor}
      notices={notices}
      passageRowCount={hasTwoPanes && !isShort ? 11 : 4}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.panes}>
        {hasTwoPanes && <ScrollBody style={styles.detailsPane}>{details}</ScrollBody>}
        <View style={styles.listPane}>
          <QuestionList
            ref={listRef}
            editor={editor}
            header={hasTwoPanes ? null : details}
            canAddPage={!isStored && draft.source === "photo"}
          />
        </View>
      </View>
      <UnsavedChangesGuard hasChanges={(editor.isEdited || hasImportedText) && !isLeaving} />
      {isConfirmingBack && (
        <DiscardDialog onConfirm={onBack} onCancel={() => setIsConfirmingBack(false)} />
      )}
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    detailsPane: { flexGrow: 0, width: "36%", borderRightWidth: 1, borderColor: colors.hairline },
    listPane: { flex: 1 },
    saveButton: { flexGrow: 1, flexShrink: 1, maxWidth: 280 },
  });
