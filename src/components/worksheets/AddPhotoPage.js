import { PhotoErrorBanner, PhotoSourceButtons } from "@/components/photos/PhotoSourceButtons";
import { SectionCard } from "@/components/ui/Card";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useWorksheetImport } from "@/hooks/useWorksheetImport";
import { t } from "@/i18n";

import { ImportProgress } from "./ImportStatus";

/** Reads a further page of the photographed worksheet `draft`, and passes that page to `onAdd`. */
export function AddPhotoPage({ draft, onAdd }) {
  const { importPhoto } = useServices().worksheetImport;
  const learnerId = useLearner().id;
  const { showToast } = useToast();
  const { progress, error, startImport, cancelImport } = useWorksheetImport(({ draft: page }) => {
    onAdd(page);
    showToast(t("worksheets.review.pageAdded", { count: page.questions.length }));
  });

  if (progress) return <ImportProgress progress={progress} onCancel={cancelImport} />;
  return (
    <SectionCard title={t("worksheets.review.addPage")}>
      <PhotoSourceButtons
        onSelectSource={(source) =>
          startImport((options) => importPhoto(source, { ...options, learnerId, draft }))
        }
      />
      {error && <PhotoErrorBanner error={error} />}
    </SectionCard>
  );
}
