import * as scrapbookRepository from "@/db/scrapbook.repository";
import { createAppError } from "@/utils/appError";

function trimEntryText(text) {
  const trimmedText = text.trim();
  if (trimmedText === "") {
    throw createAppError("scrapbook.errors.empty", "Scrapbook entry text must not be blank");
  }
  return trimmedText;
}

export function createScrapbookService({ adapters, database }) {
  return {
    /** Returns the learner's entries, newest first. */
    listEntries: (learnerId) => scrapbookRepository.listEntries(database, learnerId),

    findEntry: (learnerId, entryId) => scrapbookRepository.findEntry(database, learnerId, entryId),

    /** Saves `text` as a new entry, unless it repeats the newest one. */
    addEntry(learnerId, text) {
      return database.transaction(async (transaction) => {
        const entryText = trimEntryText(text);
        const newestEntry = await scrapbookRepository.findNewestEntry(transaction, learnerId);
        if (newestEntry?.text === entryText) return;
        await scrapbookRepository.insertEntry(transaction, {
          id: adapters.system.createId(),
          learnerId,
          text: entryText,
          createdAt: new Date().toISOString(),
        });
      });
    },

    /** Keeps an unfinished edit beside the entry's text; null discards it. */
    saveEntryDraft: (entryId, draftText) =>
      scrapbookRepository.updateEntry(database, entryId, { draftText }),

    /** Replaces the entry's text. Blank text is refused, because only an adult may delete. */
    async updateEntryText(entryId, text) {
      const changes = { text: trimEntryText(text), draftText: null };
      await scrapbookRepository.updateEntry(database, entryId, changes);
    },

    deleteEntry: (entryId) => scrapbookRepository.deleteEntry(database, entryId),

    /** Undoes `deleteEntry`, given the record as `listEntries` returned it. */
    restoreEntry: (entry) => scrapbookRepository.insertEntry(database, entry),
  };
}
