package lesson

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
)

const lessonHeader = "title: Bees\ntier: 1\nsteps:\n"

const validLesson = lessonHeader + `  - read: A honeybee dances.
  - spell: How many legs?
    answer: 6
    acceptedAnswers: [six]
  - spell: What do you think?
`

func buildSpellLesson(answerLines string) []byte {
	return []byte(lessonHeader + "  - spell: Spell it.\n    " + answerLines + "\n")
}

func TestParseLessonNumbersReadSpellAndOpenSteps(t *testing.T) {
	parsed, err := parseLesson([]byte(validLesson))

	require.NoError(t, err)
	assert.Equal(t, Lesson{Title: "Bees", Tier: 1, Steps: []api.LessonStep{
		{Order: 1, Kind: "read", Text: "A honeybee dances."},
		{Order: 2, Kind: "spell", Text: "How many legs?", Answer: new("6"), AcceptedAnswers: []string{"six"}},
		{Order: 3, Kind: "spell", Text: "What do you think?"},
	}}, parsed)
}

func TestParseLessonKeepsTheExactTextOfUnquotedAnswers(t *testing.T) {
	for _, answer := range []string{
		"3.50", "007", "no", "True", "null", "1e3", "0x1F", "1,000", "12:30", "2025-03-02", "1/2",
		"$5", "3 × 4", "New York", "don't", "don’t", "café",
	} {
		t.Run(answer, func(t *testing.T) {
			parsed, err := parseLesson(buildSpellLesson("answer: " + answer + "\n    acceptedAnswers:\n      - " + answer))

			require.NoError(t, err)
			assert.Equal(t, answer, *parsed.Steps[0].Answer)
			assert.Equal(t, []string{answer}, parsed.Steps[0].AcceptedAnswers)
		})
	}
}

func TestParseLessonReadsFilesAsEditorsSaveThem(t *testing.T) {
	expected, err := parseLesson([]byte(validLesson))
	require.NoError(t, err)

	for name, content := range map[string]string{
		"BOM":              "\ufeff" + validLesson,
		"CRLF":             strings.ReplaceAll(validLesson, "\n", "\r\n"),
		"UTF-16":           "\xff\xfe" + strings.Join(strings.Split(validLesson, ""), "\x00") + "\x00",
		"trailing spaces":  strings.ReplaceAll(validLesson, "\n", "  \n"),
		"comment lines":    "# Checked in March\n" + strings.ReplaceAll(validLesson, "\n", "\n# note\n"),
		"document marker":  "---\n" + validLesson,
		"no final newline": strings.TrimSpace(validLesson),
		"wrapped text":     strings.Replace(validLesson, "A honeybee dances.", ">\n      A honeybee\n      dances.", 1),
	} {
		t.Run(name, func(t *testing.T) {
			parsed, err := parseLesson([]byte(content))

			require.NoError(t, err)
			assert.Equal(t, expected, parsed)
		})
	}
}

func TestParseLessonNamesTheInvalidField(t *testing.T) {
	for expectedError, content := range map[string]string{
		"file is empty":                         "",
		"1 YAML document, received 2":           validLesson + "---\n" + validLesson,
		"line 1: author: unknown field":         "author: Sam\n" + validLesson,
		"line 2: title: duplicate field":        "title: Ants\n" + validLesson,
		"title: required field is missing":      strings.TrimPrefix(validLesson, "title: Bees\n"),
		`tier: must be 1-3, received "4"`:       strings.Replace(validLesson, "tier: 1", "tier: 4", 1),
		"steps: must be a list":                 lessonHeader,
		"steps: must have 1-200 steps":          lessonHeader + strings.Repeat("  - read: a\n", 201),
		"steps[1]: must be written as":          lessonHeader + "  - A honeybee dances.",
		"steps[1]: must have exactly one of":    lessonHeader + "  - read: a\n    spell: b",
		"steps[1]: a read step cannot have":     lessonHeader + "  - read: a\n    answer: a",
		"line 5: steps[1].anwser: unknown":      lessonHeader + "  - spell: a\n    anwser: a",
		`read: "#1 in the world" would be drop`: lessonHeader + "  - read: She was #1 in the world",
		"read: must be text":                    lessonHeader + "  - read: !Hola means hello",
		"read: must not contain a control":      lessonHeader + `  - read: "a\0b"`,
		`quote text that contains ": "`:         lessonHeader + "  - read: She said: hello",
		"save as UTF-8":                         lessonHeader + "  - read: caf\xe9 au lait",
	} {
		t.Run(expectedError, func(t *testing.T) {
			_, err := parseLesson([]byte(content))

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestParseLessonRefusesInvalidAnswers(t *testing.T) {
	for answerLines, expectedError := range map[string]string{
		"answer:":                                 "steps[1].answer: must not be empty",
		"answer: 100°":                            "steps[1].answer: no board can type '°'",
		"answer: 東京":                              "steps[1].answer: no board can type '東'",
		"answer: ½":                               "steps[1].answer: no board can type '½'",
		`answer: "?!"`:                            "steps[1].answer: must contain a letter or a digit",
		"answer: [cat, dog]":                      "steps[1].answer: must be text",
		"acceptedAnswers: [six]":                  "steps[1].acceptedAnswers: requires answer",
		"answer: pi\n    acceptedAnswers: [π]":    "steps[1].acceptedAnswers[1]: no board can type 'π'",
		"answer: a\n    acceptedAnswers: [1,000]": "the comma in 1,000 separates two answers",
	} {
		t.Run(answerLines, func(t *testing.T) {
			_, err := parseLesson(buildSpellLesson(answerLines))

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
