import { PhotoErrorBanner, PhotoSourceButtons } from "@/components/photos/PhotoSourceButtons";
import { SectionCard } from "@/components/ui/Card";
import { useServices, useToast } from "@/hooks/useApp";
import { useWorksheetImport } from "@/hooks/useWorksheetImport";
import { t } from "@/i18n";

import { ImportProgress } from "./ImportStatus";

/** Reads a further page of a photographed worksheet, and passes its draft to `onAdd`. */
export function AddPhotoPage({ onAdd }) {
  const { importPhoto } = useServices().worksheetImport;
  const { showToast } = useToast();
  const { progress, error, startImport, cancelImport } = useWorksheetImport(({ draft }) => {
    onAdd(draft);
    showToast(t("worksheets.review.pageAdded", { count: draft.questions.length }));
  });

  if (progress) return <ImportProgress progress={progress} onCancel={cancelImport} />;
  return (
    <SectionCard title={t("worksheets.review.addPage")}>
      <PhotoSourceButtons
        onSelectSource={(source) => startImport((options) => importPhoto(source, options))}
      />
      {error && <PhotoErrorBanner error={error} />}
    </SectionCard>
  );
}
