package httpserver

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/gin-gonic/gin"

	"letterlark/server/internal/api"
	"letterlark/server/internal/voice"
)

type voiceCatalog struct {
	voicesByID map[string]voice.Voice
	list       *document
}

func (h *handlers) loadVoiceCatalog(ctx context.Context) (*voiceCatalog, error) {
	voices, err := h.Store.ListVoices(ctx)
	if err != nil {
		return nil, err
	}
	catalog := &voiceCatalog{voicesByID: map[string]voice.Voice{}}
	list := api.VoiceList{}
	for _, entry := range voices {
		catalog.voicesByID[entry.ID] = entry
		list = append(list, entry.Voice)
	}
	catalog.list, err = encodeDocument(list)
	return catalog, err
}

func (h *handlers) ListVoices(c *gin.Context) {
	catalog, loadError := h.voiceCache.Get()
	if catalog == nil || (loadError != nil && len(catalog.voicesByID) == 0) {
		writeDatabaseUnavailable(c)
		return
	}
	writeDocument(c, catalog.list)
}

// GetVoiceFile uses id only as a catalog key, never as part of a path.
func (h *handlers) GetVoiceFile(c *gin.Context, id string) {
	catalog, loadError := h.voiceCache.Get()
	if catalog == nil {
		writeDatabaseUnavailable(c)
		return
	}
	entry, exists := catalog.voicesByID[id]
	switch {
	case exists:
		h.serveVoiceFile(c, entry)
	case loadError != nil:
		writeDatabaseUnavailable(c)
	default:
		writeUnknownVoice(c)
	}
}

func (h *handlers) serveVoiceFile(c *gin.Context, entry voice.Voice) {
	file, err := os.Open(filepath.Join(h.VoiceDirectory, entry.FileName()))
	if err != nil {
		h.Logger.Error("voice file is unreadable", "id", entry.ID, "error", err)
		writeError(c, http.StatusServiceUnavailable, api.Error{Message: "voice file is unavailable"})
		return
	}
	defer file.Close()

	c.Header("Content-Type", "application/zip")
	c.Header("Etag", `"`+entry.SHA256+`"`)
	c.Header("Cache-Control", publicCacheControl)
	writer := &downloadWriter{ResponseWriter: c.Writer, writeTimeout: h.WriteTimeout}
	// The modification time differs between replicas, so the ETag is the only validator.
	http.ServeContent(writer, c.Request, "", time.Time{}, file)
	if writer.errorStatus != 0 {
		writeDownloadError(c, writer.errorStatus)
	}
}

func writeUnknownVoice(c *gin.Context) {
	writeError(c, http.StatusNotFound, api.Error{Message: "id does not name a voice", Parameter: new("id")})
}

func writeDownloadError(c *gin.Context, statusCode int) {
	c.Writer.Header().Del("Content-Type")
	body := api.Error{Message: "voice file is unreadable"}
	switch statusCode {
	case http.StatusRequestedRangeNotSatisfiable:
		body = api.Error{Message: "Range is malformed or outside the file", Parameter: new("Range")}
	case http.StatusPreconditionFailed:
		body = api.Error{Message: "If-Match does not name the current ETag", Parameter: new("If-Match")}
	}
	writeError(c, statusCode, body)
}

// downloadWriter adapts http.ServeContent in two ways. It renews the server's write deadline for
// each chunk, so that only a stalled download times out, and it withholds plain-text errors.
type downloadWriter struct {
	http.ResponseWriter
	writeTimeout time.Duration
	errorStatus  int
}

func (w *downloadWriter) WriteHeader(statusCode int) {
	if statusCode >= http.StatusBadRequest {
		w.errorStatus = statusCode
		return
	}
	w.ResponseWriter.WriteHeader(statusCode)
}

func (w *downloadWriter) Write(chunk []byte) (int, error) {
	if w.errorStatus != 0 {
		return len(chunk), nil
	}
	if err := http.NewResponseController(w.ResponseWriter).SetWriteDeadline(time.Now().Add(w.writeTimeout)); err != nil {
		return 0, err
	}
	return w.ResponseWriter.Write(chunk)
}
