openapi: 3.1.0
info:
  title: Letterlark feed
  version: 1.0.0
  description: >-
    Public, read-only feed of daily lessons and voice files. It takes no identity and sets no
    cookie. Every path also answers HEAD; any other method gives 405 with an Error body. Clients
    must ignore fields that they do not know.
paths:
  /lessons:
    get:
      operationId: listLessons
      summary: Published lessons, ordered by date and then by tier.
      description: >-
        A date is published when it starts in UTC+14, so the newest lessons can be dated later
        than the client's local date.
      parameters:
        - name: since
          in: query
          description: >-
            First date to include. Defaults to the last 30 days. The response never covers more
            than the last 60 days.
          schema: { type: string, format: date }
      responses:
        "200":
          description: One lesson for each tier and date.
          headers:
            ETag: { $ref: "#/components/headers/ETag" }
            Cache-Control: { $ref: "#/components/headers/CacheControl" }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LessonList" }
        "304": { $ref: "#/components/responses/NotModified" }
        "400": { $ref: "#/components/responses/Failure" }
        "503": { $ref: "#/components/responses/Failure" }
  /voices:
    get:
      operationId: listVoices
      summary: Downloadable voices, ordered by name.
      responses:
        "200":
          description: Every imported voice.
          headers:
            ETag: { $ref: "#/components/headers/ETag" }
            Cache-Control: { $ref: "#/components/headers/CacheControl" }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VoiceList" }
        "304": { $ref: "#/components/responses/NotModified" }
        "503": { $ref: "#/components/responses/Failure" }
  /voices/{id}/file:
    get:
      operationId: getVoiceFile
      summary: The voice's zip archive. Supports Range and If-Range.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string }
      responses:
        "200":
          description: The whole archive.
          headers:
            ETag: { $ref: "#/components/headers/ETag" }
            Cache-Control: { $ref: "#/components/headers/CacheControl" }
          content:
            application/zip: {}
        "206":
          description: The requested byte ranges.
          content:
            application/zip: {}
            multipart/byteranges: {}
        "304": { $ref: "#/components/responses/NotModified" }
        "404": { $ref: "#/components/responses/Failure" }
        "412": { $ref: "#/components/responses/Failure" }
        "416": { $ref: "#/components/responses/Failure" }
        "503": { $ref: "#/components/responses/Failure" }
  /healthz:
    get:
      operationId: getLiveness
      summary: Liveness probe. Does not use the database.
      responses:
        "200": { $ref: "#/components/responses/Healthy" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness probe. Succeeds when the migrated database answers.
      responses:
        "200": { $ref: "#/components/responses/Healthy" }
        "503": { $ref: "#/components/responses/Failure" }
components:
  headers:
    ETag:
      description: Derived from the content, so every replica sends the same value.
      required: true
      schema: { type: string }
    CacheControl:
      description: Lets shared caches store the response.
      required: true
      schema: { type: string }
  responses:
    NotModified:
      description: If-None-Match names the current ETag.
    Healthy:
      description: The probe succeeded.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Health" }
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    LessonList:
      type: array
      items: { $ref: "#/components/schemas/Lesson" }
    Lesson:
      type: object
      required: [feedId, date, tier, title, steps]
      properties:
        feedId:
          description: Unique. The lesson with a given feedId never changes.
          type: string
          minLength: 1
        date: { type: string, format: date }
        tier: { type: integer, minimum: 1, maximum: 3 }
        title: { type: string, minLength: 1 }
        steps:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: "#/components/schemas/LessonStep" }
    LessonStep:
      type: object
      required: [order, kind, text]
      properties:
        order:
          description: One-based position in the lesson.
          type: integer
          minimum: 1
        kind: { type: string, enum: [read, spell] }
        text: { type: string, minLength: 1 }
        answer:
          description: Absent on a read step, and on a spell step that is an open question.
          type: string
          minLength: 1
        acceptedAnswers:
          description: Other answers that are also correct.
          type: array
          items: { type: string, minLength: 1 }
    VoiceList:
      type: array
      items: { $ref: "#/components/schemas/Voice" }
    Voice:
      type: object
      required: [id, name, locale, description, sizeBytes]
      properties:
        id:
          description: Safe to use as a file name.
          type: string
          pattern: "^[a-z0-9][a-z0-9_-]{0,63}$"
        name: { type: string, minLength: 1 }
        locale:
          description: BCP 47 language tag.
          type: string
          minLength: 1
        description: { type: string }
        sizeBytes: { type: integer, format: int64, minimum: 1 }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Error:
      type: object
      required: [message]
      properties:
        message: { type: string }
        parameter:
          description: The query parameter, path parameter or header that caused the error.
          type: string
