package httpserver

import (
	"io"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
)

const voicePath = "/voices/clara/file"

var (
	speakerData = []byte("speaker data")
	// Larger than the socket buffers, so that the server is still writing while the client reads.
	largeSpeakerData = make([]byte, 40<<20)
)

func (f *fixture) startDownload() io.Reader {
	download, err := f.client.Get(f.baseURL + voicePath)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { download.Body.Close() })
	return download.Body
}

func TestVoicesAreAnEmptyArrayBeforeAnImport(t *testing.T) {
	assert.JSONEq(t, "[]", string(startServer(t).get("/voices").body))
}

func TestVoicesListTheManifestAndSize(t *testing.T) {
	f := startServer(t)
	archive := f.importVoice(speakerData)

	assert.Equal(t, api.VoiceList{
		{ID: "clara", Name: "Clara", Locale: "en-US", Description: "US woman", SizeBytes: int64(len(archive))},
	}, decodeBody[api.VoiceList](t, f.get("/voices"), http.StatusOK))
}

func TestVoiceFileIsTheImportedArchive(t *testing.T) {
	f := startServer(t)
	archive := f.importVoice(speakerData)

	assert.Equal(t, archive, f.get(voicePath).body)
}

func TestARangeRequestGives206(t *testing.T) {
	f := startServer(t)
	archive := f.importVoice(speakerData)

	result := f.get(voicePath, "Range", "bytes=10-19")

	assert.Equal(t, http.StatusPartialContent, result.StatusCode)
	assert.Equal(t, archive[10:20], result.body)
}

func TestAMatchingVoiceFileETagGives304(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)
	etag := f.get(voicePath).Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, f.get(voicePath, "If-None-Match", etag).StatusCode)
}

func TestResumingAReplacedVoiceGivesTheWholeNewFile(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)
	etag := f.get(voicePath).Header.Get("ETag")
	newArchive := f.importVoice([]byte("new speaker data"))
	f.clock.Advance(cacheTimeToLive)

	assert.Equal(t, newArchive, f.get(voicePath, "Range", "bytes=10-", "If-Range", etag).body)
}

func TestAnUnsatisfiableHeaderGivesAJSONError(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)

	rangeFailure := decodeBody[api.Error](t, f.get(voicePath, "Range", "bytes=99999-"), http.StatusRequestedRangeNotSatisfiable)
	matchFailure := decodeBody[api.Error](t, f.get(voicePath, "If-Match", `"other"`), http.StatusPreconditionFailed)

	assert.Equal(t, new("Range"), rangeFailure.Parameter)
	assert.Equal(t, new("If-Match"), matchFailure.Parameter)
}

func TestAnUnknownVoiceGives404AndNamesTheParameter(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)

	failure := decodeBody[api.Error](t, f.get("/voices/nobody/file"), http.StatusNotFound)

	assert.Equal(t, new("id"), failure.Parameter)
}

func TestAVoiceIDWithPathSyntaxGives404(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)

	for _, id := range []string{"../clara", "..%2Fclara", "..", "%2e%2e", "../voices/clara", "clara%00", "%25", ""} {
		result := f.sendRequest(http.MethodGet, "/voices/"+id+"/file")
		assert.NotEmpty(t, decodeBody[api.Error](t, result, http.StatusNotFound).Message, id)
	}
}

func TestAVoiceFileMissingFromThisReplicaGives503(t *testing.T) {
	f := startServer(t)
	f.importVoice(speakerData)
	require.NoError(t, os.RemoveAll(f.voiceDirectory))

	assert.Equal(t, http.StatusServiceUnavailable, f.get(voicePath).StatusCode)
}

func TestShutdownLetsAnActiveDownloadFinish(t *testing.T) {
	f := startServer(t)
	archive := f.importVoice(largeSpeakerData)
	download := f.startDownload()

	f.beginShutdown()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Contains(collect, f.logs.String(), "shutting down")
	}, 10*time.Second, time.Millisecond)

	receivedBytes, err := io.Copy(io.Discard, download)
	require.NoError(t, err)
	assert.EqualValues(t, len(archive), receivedBytes)
}

func TestADownloadCanLastLongerThanTheWriteTimeout(t *testing.T) {
	const writeTimeout = 2 * time.Second
	f := startServerWithWriteTimeout(t, writeTimeout)
	archive := f.importVoice(largeSpeakerData)
	download := f.startDownload()

	// The client is rate-limited to 40 chunks over two write timeouts.
	rateLimiter := time.NewTicker(writeTimeout / 20)
	defer rateLimiter.Stop()
	var receivedBytes int64
	var err error
	for err == nil {
		<-rateLimiter.C
		var chunkBytes int64
		chunkBytes, err = io.CopyN(io.Discard, download, 1<<20)
		receivedBytes += chunkBytes
	}

	assert.EqualValues(t, len(archive), receivedBytes)
}
