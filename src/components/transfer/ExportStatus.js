import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { TOO_MANY_PHOTOS_KEY } from "@/services/transfer/learnerExporter";

import { TransferProgress } from "./TransferProgress";

/** The progress or outcome of an export. `learnerExport` is the result of `useLearnerExport`. */
export function ExportStatus({ learnerExport }) {
  const { exportLearner, isExporting, progress, result, error } = learnerExport;

  if (error?.translationKey === TOO_MANY_PHOTOS_KEY) {
    const onPress = () => exportLearner({ includesPhotos: false });
    const action = { label: t("transfer.export.withoutPhotos"), onPress };
    return <Banner text={getErrorText(error)} action={action} />;
  }
  if (error) {
    return <Banner accent="danger" text={getErrorText(error, "transfer.errors.exportFailed")} />;
  }
  if (isExporting) {
    return <TransferProgress label={t("transfer.export.progress")} fraction={progress} />;
  }
  if (!result) return null;

  const { fileName, includesPhotos, missingPhotoCount } = result;
  return (
    <>
      <Banner
        accent="board"
        icon="document-outline"
        title={t("transfer.export.doneTitle")}
        text={t("transfer.export.done", { fileName })}
      />
      {!includesPhotos && <Banner text={t("transfer.export.photosLeftOut")} />}
      {missingPhotoCount > 0 && (
        <Banner text={t("transfer.export.missingPhotos", { count: missingPhotoCount })} />
      )}
    </>
  );
}
