package lesson

import (
	"errors"
	"fmt"
	"strconv"

	"go.yaml.in/yaml/v4"

	"letterlark/server/internal/api"
)

const maxStepCount = 200

func parseLesson(content []byte) (Lesson, error) {
	root, err := parseDocument(content)
	if err != nil {
		return Lesson{}, err
	}
	requiredNames := []string{"title", "tier", "steps"}
	fields, err := field{"lesson", root}.readMapping("", requiredNames...)
	if err != nil {
		return Lesson{}, err
	}
	for _, name := range requiredNames {
		if _, exists := fields[name]; !exists {
			return Lesson{}, fmt.Errorf("%s: required field is missing", name)
		}
	}

	var lesson Lesson
	if lesson.Title, err = fields["title"].readSentence(); err != nil {
		return Lesson{}, err
	}
	if lesson.Tier, err = parseTier(fields["tier"]); err != nil {
		return Lesson{}, err
	}
	if lesson.Steps, err = parseSteps(fields["steps"]); err != nil {
		return Lesson{}, err
	}
	return lesson, nil
}

func parseDocument(content []byte) (*yaml.Node, error) {
	var documents []yaml.Node
	if err := yaml.Load(content, &documents, yaml.WithAllDocuments()); err != nil {
		return nil, fmt.Errorf(`%w (save as UTF-8, indent with spaces, and quote text that contains ": " or starts with punctuation)`, err)
	}
	if len(documents) == 0 {
		return nil, errors.New("file is empty")
	}
	if len(documents) > 1 {
		return nil, fmt.Errorf("file must contain 1 YAML document, received %d", len(documents))
	}
	return documents[0].Content[0], nil
}

func parseTier(tierField field) (int, error) {
	tier, err := strconv.Atoi(tierField.node.Value)
	if err != nil || tier < 1 || tier > TierCount {
		return 0, tierField.newError("must be 1-%d, received %q", TierCount, tierField.node.Value)
	}
	return tier, nil
}

func parseSteps(stepsField field) ([]api.LessonStep, error) {
	items, err := stepsField.readList()
	if err != nil {
		return nil, err
	}
	if len(items) == 0 || len(items) > maxStepCount {
		return nil, stepsField.newError("must have 1-%d steps, received %d", maxStepCount, len(items))
	}
	steps := make([]api.LessonStep, len(items))
	for index, item := range items {
		if steps[index], err = parseStep(item); err != nil {
			return nil, err
		}
		steps[index].Order = index + 1
	}
	return steps, nil
}

func parseStep(stepField field) (api.LessonStep, error) {
	fields, err := stepField.readMapping(stepField.path+".", "read", "spell", "answer", "acceptedAnswers")
	if err != nil {
		return api.LessonStep{}, err
	}
	readField, isRead := fields["read"]
	_, isSpell := fields["spell"]
	switch {
	case isRead == isSpell:
		return api.LessonStep{}, stepField.newError("must have exactly one of read and spell")
	case isSpell:
		return parseSpellStep(fields)
	case len(fields) > 1:
		return api.LessonStep{}, stepField.newError("a read step cannot have answer or acceptedAnswers")
	}
	text, err := readField.readSentence()
	return api.LessonStep{Kind: api.LessonStepKindRead, Text: text}, err
}

func parseSpellStep(fields map[string]field) (api.LessonStep, error) {
	text, err := fields["spell"].readSentence()
	if err != nil {
		return api.LessonStep{}, err
	}
	step := api.LessonStep{Kind: api.LessonStepKindSpell, Text: text}

	if answerField, exists := fields["answer"]; exists {
		answer, err := parseAnswer(answerField)
		if err != nil {
			return api.LessonStep{}, err
		}
		step.Answer = &answer
	}
	if listField, exists := fields["acceptedAnswers"]; exists {
		if step.Answer == nil {
			return api.LessonStep{}, listField.newError("requires answer")
		}
		step.AcceptedAnswers, err = parseAcceptedAnswers(listField)
	}
	return step, err
}
