package lesson_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/lesson"
	"letterlark/server/internal/testutil"
)

const validFile = "title: Bees\ntier: 1\nsteps:\n  - read: Bees dance.\n"

func TestReadLibraryFindsLessonFilesRecursivelyAndIgnoresOthers(t *testing.T) {
	directory := testutil.WriteFiles(t, map[string]string{
		"ants.YML": validFile, "tier-1/bees.yaml": validFile,
		"notes.txt": "", "tier-1/._bees.yaml": "", ".trash/old.yaml": "",
	})

	lessons, err := lesson.ReadLibrary(directory)

	require.NoError(t, err)
	require.Len(t, lessons, 2)
	assert.Equal(t, []string{"ants", "bees"}, []string{lessons[0].Key, lessons[1].Key})
}

func TestReadLibraryReportsEveryInvalidFile(t *testing.T) {
	directory := testutil.WriteFiles(t, map[string]string{
		"empty.yaml": "", "large.yaml": strings.Repeat("#", 20_000), "valid.yaml": validFile,
	})

	lessons, err := lesson.ReadLibrary(directory)

	assert.Nil(t, lessons)
	assert.ErrorContains(t, err, "empty.yaml: file is empty")
	assert.ErrorContains(t, err, "large.yaml: file must be at most 16384 bytes")
}

func TestReadLibraryRefusesTwoFilesWithOneKey(t *testing.T) {
	directory := testutil.WriteFiles(t, map[string]string{"a/bees.yaml": validFile, "b/bees.yaml": validFile})

	_, err := lesson.ReadLibrary(directory)

	assert.ErrorContains(t, err, "already used by "+filepath.Join(directory, "a/bees.yaml"))
}

func TestReadLibraryRefusesADirectoryWithoutLessons(t *testing.T) {
	_, err := lesson.ReadLibrary(t.TempDir())

	assert.ErrorContains(t, err, "contains no .yaml file")
}

func TestShippedLibraryHas40LessonsPerTier(t *testing.T) {
	lessons, err := lesson.ReadLibrary("../../content/lessons")
	require.NoError(t, err)

	countsByTier := map[int]int{}
	for _, entry := range lessons {
		countsByTier[entry.Tier]++
	}
	assert.Equal(t, map[int]int{1: 40, 2: 40, 3: 40}, countsByTier)
}
