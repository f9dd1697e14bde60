package testutil

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"log/slog"
	"maps"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WriteFiles writes files by relative path to a new temporary directory, and returns its path.
func WriteFiles[Content string | []byte](t *testing.T, files map[string]Content) string {
	t.Helper()
	directory := t.TempDir()
	for name, content := range files {
		filePath := filepath.Join(directory, name)
		require.NoError(t, os.MkdirAll(filepath.Dir(filePath), 0o755))
		require.NoError(t, os.WriteFile(filePath, []byte(content), 0o644))
	}
	return directory
}

// BuildVoiceArchive returns an uncompressed archive of the voice "clara". overrides replaces fields
// of its manifest, and a nil speakerData omits voice.flitevox.
func BuildVoiceArchive(t *testing.T, overrides map[string]any, speakerData []byte) []byte {
	t.Helper()
	manifest := map[string]any{
		"formatVersion": 1, "id": "clara", "name": "Clara", "locale": "en-US",
		"description": "US woman", "speaker": "slt", "pitchScale": 1, "formantScale": 1,
	}
	maps.Copy(manifest, overrides)
	manifestJSON, err := json.Marshal(manifest)
	require.NoError(t, err)

	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	addEntry := func(name string, content []byte) {
		entry, err := writer.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store})
		require.NoError(t, err)
		_, err = entry.Write(content)
		require.NoError(t, err)
	}
	addEntry("manifest.json", manifestJSON)
	if speakerData != nil {
		addEntry("voice.flitevox", speakerData)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

// Clock is a time source that moves only when told to.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock at noon of 2025-03-02 in UTC+14.
func NewClock() *Clock {
	return &Clock{now: time.Date(2025, 3, 1, 22, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance adds duration to the clock's time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}

// LogBuffer collects JSON log lines from several goroutines.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

// NewLogger returns a logger that writes to the buffer.
func (b *LogBuffer) NewLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(b, nil))
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
