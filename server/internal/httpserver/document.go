package httpserver

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
)

// document is a JSON response that is encoded and compressed once, for many requests.
type document struct {
	// etag is weak because both encodings share it.
	etag    string
	plain   []byte
	gzipped []byte
}

func encodeDocument(value any) (*document, error) {
	var plain, gzipped bytes.Buffer
	encoder := json.NewEncoder(&plain)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(value); err != nil {
		return nil, fmt.Errorf("encode response: %w", err)
	}
	compressor := gzip.NewWriter(&gzipped)
	_, writeError := compressor.Write(plain.Bytes())
	if err := errors.Join(writeError, compressor.Close()); err != nil {
		return nil, fmt.Errorf("compress response: %w", err)
	}
	digest := sha256.Sum256(plain.Bytes())
	return &document{etag: fmt.Sprintf(`W/"%x"`, digest[:16]), plain: plain.Bytes(), gzipped: gzipped.Bytes()}, nil
}

// writeDocument does not use http.ServeContent, which copies the body in small chunks.
func writeDocument(c *gin.Context, response *document) {
	c.Header("Etag", response.etag)
	c.Header("Cache-Control", publicCacheControl)
	c.Header("Vary", "Accept-Encoding")
	if matchesETag(c.GetHeader("If-None-Match"), response.etag) {
		c.Status(http.StatusNotModified)
		return
	}
	body := response.plain
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		body = response.gzipped
		c.Header("Content-Encoding", "gzip")
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", body)
}

// matchesETag makes the weak comparison of RFC 9110 with an If-None-Match list.
func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}

func acceptsGzip(acceptEncoding string) bool {
	for item := range strings.SplitSeq(strings.ToLower(acceptEncoding), ",") {
		coding, parameter, hasParameter := strings.Cut(item, ";")
		if strings.TrimSpace(coding) != "gzip" {
			continue
		}
		if !hasParameter {
			return true
		}
		quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && quality > 0
	}
	return false
}
