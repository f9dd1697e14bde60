package lesson

import (
	"regexp"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v4"
	"golang.org/x/text/unicode/norm"
)

const (
	boardLettersAndDigits = "abcdefghijklmnopqrstuvwxyz0123456789"
	boardSymbols          = "+×÷=$<>"
)

var (
	digitAtStartPattern = regexp.MustCompile(`^\d`)
	digitAtEndPattern   = regexp.MustCompile(`\d$`)
)

// parseAnswer refuses an answer that a learner could not complete on the built-in boards. The app
// ignores case, accents, spaces and punctuation when it compares answers.
func parseAnswer(answerField field) (string, error) {
	answer, err := answerField.readText()
	if err != nil {
		return "", err
	}
	decomposedAnswer := norm.NFD.String(strings.ToLower(answer))
	for _, character := range decomposedAnswer {
		isIgnored := unicode.In(character, unicode.Mn, unicode.White_Space, unicode.Punct)
		if !isIgnored && !strings.ContainsRune(boardLettersAndDigits+boardSymbols, character) {
			return "", answerField.newError("no board can type %q in %q", character, answer)
		}
	}
	if !strings.ContainsAny(decomposedAnswer, boardLettersAndDigits) {
		return "", answerField.newError("must contain a letter or a digit, received %q", answer)
	}
	return answer, nil
}

func parseAcceptedAnswers(listField field) ([]string, error) {
	items, err := listField.readList()
	if err != nil {
		return nil, err
	}
	answers := make([]string, len(items))
	for index, item := range items {
		if index > 0 && isSplitNumber(items[index-1].node, item.node) {
			return nil, listField.newError("the comma in %s,%s separates two answers; put the number in quotes, or a space after the comma",
				items[index-1].node.Value, item.node.Value)
		}
		if answers[index], err = parseAnswer(item); err != nil {
			return nil, err
		}
	}
	return answers, nil
}

// isSplitNumber reports whether two list items were written as one number, as in [1,000].
func isSplitNumber(previous, next *yaml.Node) bool {
	commaColumn := previous.Column + len([]rune(previous.Value))
	isAdjacent := next.Line == previous.Line && next.Column == commaColumn+1
	return isAdjacent && digitAtEndPattern.MatchString(previous.Value) && digitAtStartPattern.MatchString(next.Value)
}
