// Generated from server/openapi.yaml by scripts/generate-api.mjs. Do not edit.
export interface paths {
  "/lessons": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Published lessons, ordered by date and then by tier.
     * @description A date is published when it starts in UTC+14, so the newest lessons can be dated later than the client's local date.
     */
    get: operations["listLessons"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/voices": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Downloadable voices, ordered by name. */
    get: operations["listVoices"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/voices/{id}/file": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The voice's zip archive. Supports Range and If-Range. */
    get: operations["getVoiceFile"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/healthz": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Liveness probe. Does not use the database. */
    get: operations["getLiveness"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/readyz": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Readiness probe. Succeeds when the migrated database answers. */
    get: operations["getReadiness"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    LessonList: components["schemas"]["Lesson"][];
    Lesson: {
      /** @description Unique. The lesson with a given feedId never changes. */
      feedId: string;
      /** Format: date */
      date: string;
      tier: number;
      title: string;
      steps: components["schemas"]["LessonStep"][];
    };
    LessonStep: {
      /** @description One-based position in the lesson. */
      order: number;
      /** @enum {string} */
      kind: "read" | "spell";
      text: string;
      /** @description Absent on a read step, and on a spell step that is an open question. */
      answer?: string;
      /** @description Other answers that are also correct. */
      acceptedAnswers?: string[];
    };
    VoiceList: components["schemas"]["Voice"][];
    Voice: {
      /** @description Safe to use as a file name. */
      id: string;
      name: string;
      /** @description BCP 47 language tag. */
      locale: string;
      description: string;
      /** Format: int64 */
      sizeBytes: number;
    };
    Health: {
      /** @enum {string} */
      status: "ok";
    };
    Error: {
      message: string;
      /** @description The query parameter, path parameter or header that caused the error. */
      parameter?: string;
    };
  };
  responses: {
    /** @description If-None-Match names the current ETag. */
    NotModified: {
      headers: {
        [name: string]: unknown;
      };
      content?: never;
    };
    /** @description The probe succeeded. */
    Healthy: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        "application/json": components["schemas"]["Health"];
      };
    };
    /** @description The request failed. */
    Failure: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        "application/json": components["schemas"]["Error"];
      };
    };
  };
  parameters: never;
  requestBodies: never;
  headers: {
    /** @description Derived from the content, so every replica sends the same value. */
    ETag: string;
    /** @description Lets shared caches store the response. */
    CacheControl: string;
  };
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  listLessons: {
    parameters: {
      query?: {
        /** @description First date to include. Defaults to the last 30 days. The response never covers more than the last 60 days. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One lesson for each tier and date. */
      200: {
        headers: {
          ETag: components["headers"]["ETag"];
          "Cache-Control": components["headers"]["CacheControl"];
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["LessonList"];
        };
      };
      304: components["responses"]["NotModified"];
      400: components["responses"]["Failure"];
      503: components["responses"]["Failure"];
    };
  };
  listVoices: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Every imported voice. */
      200: {
        headers: {
          ETag: components["headers"]["ETag"];
          "Cache-Control": components["headers"]["CacheControl"];
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["VoiceList"];
        };
      };
      304: components["responses"]["NotModified"];
      503: components["responses"]["Failure"];
    };
  };
  getVoiceFile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The whole archive. */
      200: {
        headers: {
          ETag: components["headers"]["ETag"];
          "Cache-Control": components["headers"]["CacheControl"];
          [name: string]: unknown;
        };
        content: {
          "application/zip": unknown;
        };
      };
      /** @description The requested byte ranges. */
      206: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/zip": unknown;
          "multipart/byteranges": unknown;
        };
      };
      304: components["responses"]["NotModified"];
      404: components["responses"]["Failure"];
      412: components["responses"]["Failure"];
      416: components["responses"]["Failure"];
      503: components["responses"]["Failure"];
    };
  };
  getLiveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components["responses"]["Healthy"];
    };
  };
  getReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components["responses"]["Healthy"];
      503: components["responses"]["Failure"];
    };
  };
}
