// Package voice validates voice archives and copies them to the directory that is served.
package voice

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"letterlark/server/internal/api"
)

const maxFileBytes = 50 << 20

// Voice is a catalog entry and the hexadecimal SHA-256 of its archive.
type Voice struct {
	api.Voice
	SHA256 string
}

// FileName returns the archive's name in the voice directory. It depends on the content, so an
// import never alters a file that is being downloaded. It does not end in .zip, so the voice
// directory can also be the source of an import.
func (v Voice) FileName() string {
	return v.ID + "-" + v.SHA256 + ".voice"
}

// Import validates every <id>.zip in sourceDirectory, and copies them to voiceDirectory only if all
// are valid. Otherwise the error has a line for each invalid file.
func Import(sourceDirectory, voiceDirectory string) ([]Voice, error) {
	entries, err := os.ReadDir(sourceDirectory)
	if err != nil {
		return nil, fmt.Errorf("read source directory: %w", err)
	}
	var voices []Voice
	var fileErrors []error
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), ".") || !strings.EqualFold(filepath.Ext(entry.Name()), ".zip") {
			continue
		}
		filePath := filepath.Join(sourceDirectory, entry.Name())
		voice, err := readVoiceFile(filePath)
		if err != nil {
			fileErrors = append(fileErrors, fmt.Errorf("%s: %w", filePath, err))
		}
		voices = append(voices, voice)
	}
	if len(fileErrors) > 0 {
		return nil, errors.Join(fileErrors...)
	}

	for _, voice := range voices {
		if err := copyArchive(voice, sourceDirectory, voiceDirectory); err != nil {
			return nil, fmt.Errorf("copy voice %q: %w", voice.ID, err)
		}
	}
	return voices, nil
}

func readVoiceFile(filePath string) (Voice, error) {
	info, err := os.Stat(filePath)
	if err != nil {
		return Voice{}, err
	}
	if info.Size() > maxFileBytes {
		return Voice{}, fmt.Errorf("file must be at most %d bytes, received %d", maxFileBytes, info.Size())
	}
	content, err := os.ReadFile(filePath)
	if err != nil {
		return Voice{}, err
	}
	manifest, err := parseArchive(content)
	if err != nil {
		return Voice{}, err
	}
	if info.Name() != manifest.ID+".zip" {
		return Voice{}, fmt.Errorf("%s: id: %q requires the file name %s.zip", manifestName, manifest.ID, manifest.ID)
	}
	return Voice{
		Voice: api.Voice{
			ID:          manifest.ID,
			Name:        manifest.Name,
			Locale:      manifest.Locale,
			Description: manifest.Description,
			SizeBytes:   int64(len(content)),
		},
		SHA256: hashContent(content),
	}, nil
}

func copyArchive(voice Voice, sourceDirectory, voiceDirectory string) error {
	content, err := os.ReadFile(filepath.Join(sourceDirectory, voice.ID+".zip"))
	if err != nil {
		return err
	}
	if hashContent(content) != voice.SHA256 {
		return errors.New("source file changed after validation")
	}
	if err := os.MkdirAll(voiceDirectory, 0o755); err != nil {
		return err
	}
	return writeFileAtomically(filepath.Join(voiceDirectory, voice.FileName()), content)
}

func writeFileAtomically(filePath string, content []byte) error {
	file, err := os.CreateTemp(filepath.Dir(filePath), ".import-*")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())

	_, writeError := file.Write(content)
	if err := errors.Join(writeError, file.Chmod(0o644), file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), filePath)
}

func hashContent(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}
