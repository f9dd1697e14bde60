import { useMemo } from "react";

import { ReadStep } from "@/components/lessons/ReadStep";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";
import { useCloseExercise } from "@/hooks/useCloseExercise";
import { useTextPages } from "@/hooks/useReadingPages";
import { useStepThrottle } from "@/hooks/useStepNavigation";
import { useWorksheetRun } from "@/hooks/useWorksheetRun";

import { EndPage, ReviewPage } from "./ClosingPages";
import { QuestionPage } from "./QuestionPage";
import { RunnerFooter, RunnerHeader } from "./RunnerBars";

function usePassagePages({ attempt: { passage }, passagePageIndex }) {
  const segments = useMemo(() => passage && [{ text: passage, isMarked: false }], [passage]);
  const { pages, fontSize } = useTextPages(segments);
  // A rotation can leave fewer pages.
  return { pages, fontSize, pageIndex: Math.min(passagePageIndex, pages.length - 1) };
}

/** Returns the action of Back on the current page, or null if nothing comes before it. */
function findBackAction(run, { pageIndex }) {
  const { page, questionIndex, attempt } = run;
  if (page === "review") return () => run.openQuestion(questionIndex);
  if (page === "passage" && pageIndex > 0) return () => run.openPassage(pageIndex - 1);
  if (page !== "question") return null;
  if (questionIndex > 0) return () => run.openQuestion(questionIndex - 1);
  return attempt.passage ? run.openPassage : null;
}

/** Runs a worksheet: its passage, one question a page, the review with Submit, and the end. */
export function WorksheetRunner({ attempt }) {
  const run = useWorksheetRun(attempt);
  const passage = usePassagePages(run);
  const throttle = useStepThrottle();
  const closeRunner = useCloseExercise("/worksheets");
  const { page, questionIndex } = run;

  const goToNext = throttle(() => {
    if (page === "question") run.openQuestion(questionIndex + 1);
    else if (passage.pageIndex < passage.pages.length - 1) run.openPassage(passage.pageIndex + 1);
    else run.openQuestion(questionIndex);
  });
  const backAction = findBackAction(run, passage);

  const header = <RunnerHeader run={run} onClose={closeRunner} />;
  const footer = (
    <RunnerFooter
      run={run}
      throttle={throttle}
      onBack={backAction && throttle(backAction)}
      onNext={goToNext}
    />
  );
  return (
    <SpellingScreen header={header} footer={footer}>
      {page === "passage" && <ReadStep {...passage} accent="worksheets" onNext={goToNext} />}
      {page === "question" && <QuestionPage run={run} throttle={throttle} onNext={goToNext} />}
      {page === "review" && <ReviewPage run={run} throttle={throttle} />}
      {page === "end" && <EndPage run={run} onClose={throttle(closeRunner)} />}
    </SpellingScreen>
  );
}
