// Package lesson reads and validates the YAML files of the lesson library.
package lesson

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"strings"

	"letterlark/server/internal/api"
)

// TierCount is the number of difficulty tiers, which are numbered from 1.
const TierCount = 3

// A 60-day feed of files of this size, with JSON's field names, stays under the app's 5 MB limit.
const maxFileBytes = 16 << 10

// Lesson is an entry of the library, from which the daily lessons are published.
type Lesson struct {
	// Key is the file name without its extension.
	Key   string
	Tier  int
	Title string
	Steps []api.LessonStep
}

// ReadLibrary parses every lesson file under directory. It returns no lesson unless all files are
// valid; the error then has a line for each invalid file.
func ReadLibrary(directory string) ([]Lesson, error) {
	filePaths, err := findLessonFiles(directory)
	if err != nil {
		return nil, fmt.Errorf("read lesson directory %s: %w", directory, err)
	}
	if len(filePaths) == 0 {
		return nil, fmt.Errorf("%s contains no .yaml file", directory)
	}

	var lessons []Lesson
	var fileErrors []error
	filePathsByKey := map[string]string{}
	for _, filePath := range filePaths {
		lesson, err := readLessonFile(filePath)
		if err != nil {
			fileErrors = append(fileErrors, fmt.Errorf("%s: %w", filePath, err))
			continue
		}
		if otherPath, exists := filePathsByKey[lesson.Key]; exists {
			fileErrors = append(fileErrors, fmt.Errorf("%s: file name is already used by %s", filePath, otherPath))
		}
		filePathsByKey[lesson.Key] = filePath
		lessons = append(lessons, lesson)
	}
	if len(fileErrors) > 0 {
		return nil, errors.Join(fileErrors...)
	}
	return lessons, nil
}

func findLessonFiles(directory string) ([]string, error) {
	var filePaths []string
	err := fs.WalkDir(os.DirFS(directory), ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil {
			return err
		}
		isHidden := name != "." && strings.HasPrefix(entry.Name(), ".")
		if isHidden && entry.IsDir() {
			return fs.SkipDir
		}
		extension := strings.ToLower(path.Ext(name))
		if !isHidden && !entry.IsDir() && (extension == ".yaml" || extension == ".yml") {
			filePaths = append(filePaths, filepath.Join(directory, name))
		}
		return nil
	})
	return filePaths, err
}

func readLessonFile(filePath string) (Lesson, error) {
	info, err := os.Stat(filePath)
	if err != nil {
		return Lesson{}, err
	}
	if info.Size() > maxFileBytes {
		return Lesson{}, fmt.Errorf("file must be at most %d bytes, received %d", maxFileBytes, info.Size())
	}
	content, err := os.ReadFile(filePath)
	if err != nil {
		return Lesson{}, err
	}
	lesson, err := parseLesson(content)
	lesson.Key = strings.TrimSuffix(info.Name(), filepath.Ext(filePath))
	return lesson, err
}
