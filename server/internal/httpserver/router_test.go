package httpserver

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"letterlark/server/internal/api"
	"letterlark/server/internal/testutil"
)

var (
	contentPaths = []string{"/lessons", "/voices", voicePath}
	allPaths     = append([]string{"/healthz", "/readyz"}, contentPaths...)
)

func startServerWithContent(t *testing.T) *fixture {
	f := startServer(t)
	f.publishLessons()
	f.importVoice(speakerData)
	return f
}

func TestEveryPathSatisfiesTheContractWithoutACookie(t *testing.T) {
	f := startServerWithContent(t)

	for _, path := range allPaths {
		result := f.get(path)
		assert.Equal(t, http.StatusOK, result.StatusCode, path)
		assert.Empty(t, result.Cookies(), path)
	}
}

func TestHeadReportsTheLengthOfGet(t *testing.T) {
	f := startServerWithContent(t)

	for _, path := range allPaths {
		result := f.sendRequest(http.MethodHead, path)
		assert.Equal(t, http.StatusOK, result.StatusCode, path)
		assert.EqualValues(t, len(f.get(path).body), result.ContentLength, path)
	}
}

func TestNoPathAcceptsAWrite(t *testing.T) {
	f := startServer(t)

	for _, path := range allPaths {
		for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
			failure := decodeBody[api.Error](t, f.sendRequest(method, path), http.StatusMethodNotAllowed)
			assert.Equal(t, "method must be GET or HEAD", failure.Message)
		}
	}
}

func TestSharedCachesMayStoreContentButNotErrors(t *testing.T) {
	f := startServerWithContent(t)

	for _, path := range contentPaths {
		assert.Contains(t, f.get(path).Header.Get("Cache-Control"), "s-maxage=60", path)
	}
	assert.Equal(t, "no-store", f.get("/voices/nobody/file").Header.Get("Cache-Control"))
}

func TestLogsOmitTheClientAddressAndUserAgent(t *testing.T) {
	f := startServer(t)
	f.proxy.SetMode(testutil.ProxyClose)

	for _, path := range allPaths {
		f.get(path, "User-Agent", "TabletBrowser", "X-Forwarded-For", "203.0.113.7")
	}

	assert.Contains(t, f.logs.String(), "database query failed")
	assert.NotRegexp(t, `TabletBrowser|203\.0\.113\.7`, f.logs.String())
}
