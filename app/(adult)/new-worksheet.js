import { useEffect, useState } from "react";

import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { PasteForm } from "@/components/worksheets/PasteForm";
import { SourceChooser } from "@/components/worksheets/SourceChooser";
import { WorksheetReview } from "@/components/worksheets/WorksheetReview";
import { createDraft } from "@/domain/worksheets/draft";
import { useLearner, useServices } from "@/hooks/useApp";
import { useWorksheetImport } from "@/hooks/useWorksheetImport";

const EMPTY_DRAFT = createDraft({ questions: [{ prompt: "" }] });

export default function NewWorksheetScreen() {
  const { worksheets, worksheetImport } = useServices();
  const learner = useLearner();
  const [imported, setImported] = useState(null);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState("");
  const importer = useWorksheetImport(setImported);
  const { startImport } = importer;

  useEffect(() => {
    startImport((options) =>
      worksheetImport.resumePhotoImport({ ...options, learnerId: learner.id }),
    );
  }, [startImport, worksheetImport, learner.id]);

  if (imported) {
    return (
      <WorksheetReview
        initialDraft={imported.draft}
        notices={imported.notices}
        onSave={(draft) => worksheets.createWorksheet(learner.id, draft)}
        onBack={isPasting ? () => setImported(null) : undefined}
      />
    );
  }
  return (
    <>
      {isPasting ? (
        <PasteForm
          text={pastedText}
          onChangeText={setPastedText}
          onImport={setImported}
          onBack={() => setIsPasting(false)}
        />
      ) : (
        <SourceChooser
          importer={importer}
          onType={() => setImported({ draft: EMPTY_DRAFT })}
          onPaste={() => setIsPasting(true)}
        />
      )}
      <UnsavedChangesGuard hasChanges={pastedText.trim() !== ""} />
    </>
  );
}
