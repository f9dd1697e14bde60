package httpserver

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/publisher"
	"letterlark/server/internal/storage"
	"letterlark/server/internal/testutil"
	"letterlark/server/internal/voice"
)

// queryTimeout exceeds the production value, which the race detector on a busy machine can reach.
const queryTimeout = 6 * time.Second

// fixture is a running server that reaches its own database through a proxy.
type fixture struct {
	t              *testing.T
	baseURL        string
	client         *http.Client
	contract       routers.Router
	store          *storage.Store
	proxy          *testutil.DatabaseProxy
	clock          *testutil.Clock
	logs           *testutil.LogBuffer
	voiceDirectory string
	beginShutdown  func()
}

type response struct {
	*http.Response
	body []byte
}

func startServer(t *testing.T) *fixture {
	return startServerWithWriteTimeout(t, time.Minute)
}

func startServerWithWriteTimeout(t *testing.T, writeTimeout time.Duration) *fixture {
	t.Parallel()
	specification, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	contract, err := legacy.NewRouter(specification)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	databaseURL := testutil.CreateMigratedDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	f := &fixture{
		t:              t,
		baseURL:        "http://" + listener.Addr().String(),
		client:         &http.Client{Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true}, Timeout: 20 * time.Second},
		contract:       contract,
		store:          testutil.OpenStore(t, databaseURL),
		proxy:          testutil.StartDatabaseProxy(t, databaseURL),
		clock:          testutil.NewClock(),
		logs:           &testutil.LogBuffer{},
		voiceDirectory: t.TempDir(),
		beginShutdown:  cancel,
	}
	options := Options{
		Store:          testutil.OpenStore(t, f.proxy.URL),
		VoiceDirectory: f.voiceDirectory,
		Logger:         f.logs.NewLogger(),
		Now:            f.clock.Now,
		QueryTimeout:   queryTimeout,
		WriteTimeout:   writeTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- Serve(ctx, listener, options) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveErrors)
		f.proxy.SetMode(testutil.ProxyClose)
	})
	return f
}

// publishLessons publishes up to the clock's date: 7 days on the first call.
func (f *fixture) publishLessons() {
	require.NoError(f.t, f.store.SaveLibrary(f.t.Context(), testutil.BuildLibrary(3), false))
	lessonPublisher := publisher.Publisher{Store: f.store, Logger: f.logs.NewLogger(), Now: f.clock.Now}
	require.NoError(f.t, lessonPublisher.PublishDueLessons(f.t.Context()))
}

// importVoice imports the voice "clara" and returns its archive.
func (f *fixture) importVoice(speakerData []byte) []byte {
	archive := testutil.BuildVoiceArchive(f.t, nil, speakerData)
	voices, err := voice.Import(testutil.WriteFiles(f.t, map[string][]byte{"clara.zip": archive}), f.voiceDirectory)
	require.NoError(f.t, err)
	require.NoError(f.t, f.store.SaveVoices(f.t.Context(), voices, false))
	return archive
}

// sendRequest takes headers as alternating names and values, and returns the decompressed body.
func (f *fixture) sendRequest(method, target string, headers ...string) response {
	f.t.Helper()
	request, err := http.NewRequest(method, f.baseURL+target, nil)
	require.NoError(f.t, err)
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	result, err := f.client.Do(request)
	require.NoError(f.t, err)
	defer result.Body.Close()

	var reader io.Reader = result.Body
	if result.Header.Get("Content-Encoding") == "gzip" {
		reader, err = gzip.NewReader(reader)
		require.NoError(f.t, err)
	}
	body, err := io.ReadAll(reader)
	require.NoError(f.t, err)
	return response{result, body}
}

// get sends a GET request and fails the test unless the response satisfies openapi.yaml.
func (f *fixture) get(target string, headers ...string) response {
	f.t.Helper()
	result := f.sendRequest(http.MethodGet, target, headers...)
	route, _, err := f.contract.FindRoute(result.Request)
	require.NoError(f.t, err)
	require.NoError(f.t, openapi3filter.ValidateResponse(f.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: result.Request, Route: route},
		Status:                 result.StatusCode,
		Header:                 result.Header,
		Body:                   io.NopCloser(bytes.NewReader(result.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return result
}

func decodeBody[T any](t *testing.T, result response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, result.StatusCode)
	var body T
	require.NoError(t, json.Unmarshal(result.body, &body))
	return body
}
