import { useState } from "react";

import { findDraftProblems } from "@/domain/worksheets/draftRules";
import { getErrorText } from "@/i18n/errorText";
import { createProblemError } from "@/services/worksheets/problemError";

import { useLatestCallback } from "./useLatestCallback";

/** Holds a draft in memory. Its problems are shown from the first attempt to save it. */
export function useWorksheetDraft(initialDraft) {
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [areProblemsShown, setAreProblemsShown] = useState(false);
  const shownProblems = areProblemsShown ? findDraftProblems(draft) : [];

  /** Applies one of the functions of domain/worksheets/draft.js. */
  const editDraft = useLatestCallback((edit, ...parameters) =>
    setDraft((currentDraft) => edit(currentDraft, ...parameters)),
  );

  return {
    draft,
    isEdited: draft !== originalDraft,
    editDraft,
    changeDetails: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),

    /** Starts showing problems beside their fields, and returns the first. */
    revealProblems() {
      setAreProblemsShown(true);
      return findDraftProblems(draft)[0];
    },

    /** `index` is that of the question, for the fields "prompt" and "expected". */
    getProblemText(field, index) {
      const problem = shownProblems.find((shown) => shown.field === field && shown.index === index);
      return problem && getErrorText(createProblemError(problem));
    },
  };
}
