import { createDatabase } from "@/db/database";

import { createAttemptService } from "./attempts.service";
import { createBoardService } from "./boards.service";
import { createCustomLessonService } from "./customLessons.service";
import { createGradingService } from "./grading.service";
import { createInterruptedEditService } from "./interruptedEdits.service";
import { createLearnerService } from "./learners.service";
import { createLessonService } from "./lessons.service";
import { createLessonSyncService } from "./lessonSync.service";
import { createPhotoService } from "./photos.service";
import { createPracticeService } from "./practice.service";
import { createPredictionService } from "./prediction.service";
import { createProgressService } from "./progress.service";
import { createPronunciationService } from "./pronunciations.service";
import { createScrapbookService } from "./scrapbook.service";
import { createSpeechService } from "./speech.service";
import { createSystemSheetService } from "./systemSheets.service";
import { createTemporaryFileService } from "./temporaryFiles.service";
import { createTransferService } from "./transfer.service";
import { createVoiceService } from "./voices.service";
import { createWebViewService } from "./webViews.service";
import { createWorksheetImportService } from "./worksheetImport.service";
import { createWorksheetService } from "./worksheets.service";

/** Creates the services of one app instance. Nothing is opened or read until it is used. */
export function createServices(adapters) {
  const base = {
    adapters,
    database: createDatabase(adapters.sqlite),
    systemSheets: createSystemSheetService(),
    webViews: createWebViewService(),
  };
  const photos = createPhotoService(base);
  const shared = {
    ...base,
    photos,
    interruptedEdits: createInterruptedEditService({ adapters, photos }),
    temporaryFiles: createTemporaryFileService(base),
    speech: createSpeechService(base),
  };

  return {
    ...shared,
    attempts: createAttemptService(shared),
    boards: createBoardService(shared),
    customLessons: createCustomLessonService(shared),
    grading: createGradingService(shared),
    learners: createLearnerService(shared),
    lessons: createLessonService(shared),
    lessonSync: createLessonSyncService(shared),
    practice: createPracticeService(shared),
    prediction: createPredictionService(shared),
    progress: createProgressService(shared),
    pronunciations: createPronunciationService(shared),
    scrapbook: createScrapbookService(shared),
    transfer: createTransferService(shared),
    voices: createVoiceService(shared),
    worksheetImport: createWorksheetImportService(shared),
    worksheets: createWorksheetService(shared),
  };
}
