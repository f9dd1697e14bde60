package voice

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"regexp"
	"strings"

	"golang.org/x/text/language"
)

const (
	supportedFormatVersion = 1
	maxInflatedBytes       = 200 << 20
	manifestName           = "manifest.json"
	speakerDataName        = "voice.flitevox"
	// The engine selects this speaker by name, so its archive has no speaker data.
	builtInSpeaker = "kal16"
)

var idPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,63}$`)

type manifest struct {
	FormatVersion int     `json:"formatVersion"`
	ID            string  `json:"id"`
	Name          string  `json:"name"`
	Locale        string  `json:"locale"`
	Description   string  `json:"description"`
	Speaker       string  `json:"speaker"`
	PitchScale    float64 `json:"pitchScale"`
	FormantScale  float64 `json:"formantScale"`
}

// parseArchive verifies a voice archive and returns its manifest.
func parseArchive(content []byte) (manifest, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return manifest{}, err
	}
	if err := verifyEntries(archive); err != nil {
		return manifest{}, err
	}
	parsed, err := readManifest(archive)
	if err != nil {
		return manifest{}, fmt.Errorf("%s: %w", manifestName, err)
	}
	if parsed.Speaker != builtInSpeaker {
		if _, err := fs.Stat(archive, speakerDataName); err != nil {
			return manifest{}, fmt.Errorf("speaker %q requires %s: %w", parsed.Speaker, speakerDataName, err)
		}
	}
	return parsed, nil
}

func verifyEntries(archive *zip.Reader) error {
	remainingBytes := uint64(maxInflatedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return fmt.Errorf("entries must total at most %d bytes when inflated", maxInflatedBytes)
		}
		remainingBytes -= entry.UncompressedSize64
		if err := verifyChecksum(entry); err != nil {
			return fmt.Errorf("%s: %w", entry.Name, err)
		}
	}
	return nil
}

// verifyChecksum relies on archive/zip, which compares the size and CRC at the end of an entry.
func verifyChecksum(entry *zip.File) error {
	reader, err := entry.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	_, err = io.Copy(io.Discard, reader)
	return err
}

func readManifest(archive *zip.Reader) (manifest, error) {
	content, err := fs.ReadFile(archive, manifestName)
	if err != nil {
		return manifest{}, err
	}
	var parsed manifest
	if err := json.Unmarshal(content, &parsed); err != nil {
		return manifest{}, err
	}
	return parsed, parsed.validate()
}

func (m manifest) validate() error {
	_, localeError := language.Parse(m.Locale)
	switch {
	case m.FormatVersion != supportedFormatVersion:
		return fmt.Errorf("formatVersion: must be %d, received %d", supportedFormatVersion, m.FormatVersion)
	case !idPattern.MatchString(m.ID):
		return fmt.Errorf("id: must match %s, received %q", idPattern, m.ID)
	case strings.TrimSpace(m.Name) == "":
		return fmt.Errorf("name: must not be empty, received %q", m.Name)
	case localeError != nil:
		return fmt.Errorf("locale: must be a language tag such as en-US, received %q", m.Locale)
	case strings.TrimSpace(m.Description) == "":
		return fmt.Errorf("description: must not be empty, received %q", m.Description)
	case strings.TrimSpace(m.Speaker) == "":
		return fmt.Errorf("speaker: must not be empty, received %q", m.Speaker)
	case m.PitchScale <= 0:
		return fmt.Errorf("pitchScale: must be greater than 0, received %g", m.PitchScale)
	case m.FormantScale <= 0:
		return fmt.Errorf("formantScale: must be greater than 0, received %g", m.FormantScale)
	}
	return nil
}
