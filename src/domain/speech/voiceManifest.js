import { z } from "zod";

import { BYTES_PER_MEGABYTE } from "../bytes";

export const VOICE_FORMAT_VERSION = 1;
export const MAX_VOICE_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** A voice id is also a directory name and a URL segment. */
export const voiceIdSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,63}$/);

export const voiceManifestSchema = z.object({
  formatVersion: z.literal(VOICE_FORMAT_VERSION),
  id: voiceIdSchema,
  name: z.string().min(1),
  locale: z.string().min(1),
  description: z.string(),
  speaker: z.string().min(1),
  pitchScale: z.number().min(0.25).max(4),
  formantScale: z.number().min(0.5).max(2),
});

/** @typedef {z.infer<typeof voiceManifestSchema>} VoiceManifest */
