package voice_test

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
	"letterlark/server/internal/testutil"
	"letterlark/server/internal/voice"
)

var speakerData = []byte("speaker data")

func importArchive(t *testing.T, archive []byte) ([]voice.Voice, error) {
	return voice.Import(testutil.WriteFiles(t, map[string][]byte{"clara.zip": archive}), t.TempDir())
}

func TestImportReadsTheManifestAndCopiesTheArchive(t *testing.T) {
	archive := testutil.BuildVoiceArchive(t, nil, speakerData)
	sourceDirectory := testutil.WriteFiles(t, map[string][]byte{"clara.zip": archive, "._clara.zip": nil, "notes.txt": nil})
	voiceDirectory := filepath.Join(t.TempDir(), "new")

	voices, err := voice.Import(sourceDirectory, voiceDirectory)

	require.NoError(t, err)
	require.Len(t, voices, 1)
	assert.Equal(t, api.Voice{
		ID: "clara", Name: "Clara", Locale: "en-US", Description: "US woman", SizeBytes: int64(len(archive)),
	}, voices[0].Voice)
	copied, err := os.ReadFile(filepath.Join(voiceDirectory, voices[0].FileName()))
	require.NoError(t, err)
	assert.Equal(t, archive, copied)
}

func TestImportCanBeRepeatedWithinTheVoiceDirectory(t *testing.T) {
	directory := testutil.WriteFiles(t, map[string][]byte{"clara.zip": testutil.BuildVoiceArchive(t, nil, speakerData)})
	firstVoices, err := voice.Import(directory, directory)
	require.NoError(t, err)

	secondVoices, err := voice.Import(directory, directory)

	require.NoError(t, err)
	assert.Equal(t, firstVoices, secondVoices)
}

func TestImportAcceptsTheBuiltInSpeakerWithoutSpeakerData(t *testing.T) {
	_, err := importArchive(t, testutil.BuildVoiceArchive(t, map[string]any{"speaker": "kal16"}, nil))

	assert.NoError(t, err)
}

func TestImportNamesTheFileAndFieldOfAnInvalidManifest(t *testing.T) {
	for fieldName, value := range map[string]any{
		"formatVersion": 2, "id": "../clara", "name": " ", "locale": "American English",
		"description": "", "speaker": nil, "pitchScale": 0, "formantScale": -1,
	} {
		t.Run(fieldName, func(t *testing.T) {
			_, err := importArchive(t, testutil.BuildVoiceArchive(t, map[string]any{fieldName: value}, speakerData))

			assert.ErrorContains(t, err, "clara.zip: manifest.json: "+fieldName+": ")
		})
	}
}

func TestImportRefusesAnInvalidArchive(t *testing.T) {
	archive := testutil.BuildVoiceArchive(t, nil, speakerData)
	for expectedError, content := range map[string][]byte{
		"not a valid zip file":                archive[:len(archive)/2],
		"voice.flitevox: zip: checksum error": bytes.Replace(archive, speakerData, []byte("SPEAKER DATA"), 1),
		"requires voice.flitevox":             testutil.BuildVoiceArchive(t, nil, nil),
		"requires the file name ewan.zip":     testutil.BuildVoiceArchive(t, map[string]any{"id": "ewan"}, speakerData),
		"file must be at most":                make([]byte, 50<<20+1),
	} {
		t.Run(expectedError, func(t *testing.T) {
			_, err := importArchive(t, content)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestImportCopiesNothingWhenOneArchiveIsInvalid(t *testing.T) {
	sourceDirectory := testutil.WriteFiles(t, map[string][]byte{
		"clara.zip": testutil.BuildVoiceArchive(t, nil, speakerData), "ewan.zip": nil,
	})
	voiceDirectory := filepath.Join(t.TempDir(), "new")

	_, err := voice.Import(sourceDirectory, voiceDirectory)

	assert.ErrorContains(t, err, "ewan.zip")
	assert.NoDirExists(t, voiceDirectory)
}
