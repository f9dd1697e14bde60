package lesson

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v4"
)

// field is a YAML node and its path in the file. Values are read from nodes, not decoded, so that
// unquoted text such as 3.50, 007, no and null is kept exactly.
type field struct {
	path string
	node *yaml.Node
}

func (f field) newError(format string, arguments ...any) error {
	return fmt.Errorf("line %d: %s: %s", f.node.Line, f.path, fmt.Sprintf(format, arguments...))
}

// readMapping returns the child fields by name. childPrefix starts the path of each child.
func (f field) readMapping(childPrefix string, allowedNames ...string) (map[string]field, error) {
	allowedList := strings.Join(allowedNames, ", ")
	if f.node.Kind != yaml.MappingNode {
		return nil, f.newError(`must be written as "name: value" with the fields %s`, allowedList)
	}
	children := map[string]field{}
	for pair := range slices.Chunk(f.node.Content, 2) {
		name := pair[0].Value
		key := field{childPrefix + name, pair[0]}
		if !slices.Contains(allowedNames, name) {
			return nil, key.newError("unknown field; expected one of %s", allowedList)
		}
		if _, exists := children[name]; exists {
			return nil, key.newError("duplicate field")
		}
		children[name] = field{key.path, pair[1]}
	}
	return children, nil
}

// readList returns the items, with one-based indexes in their paths.
func (f field) readList() ([]field, error) {
	if f.node.Kind != yaml.SequenceNode {
		return nil, f.newError("must be a list")
	}
	items := make([]field, len(f.node.Content))
	for index, node := range f.node.Content {
		items[index] = field{fmt.Sprintf("%s[%d]", f.path, index+1), node}
	}
	return items, nil
}

func (f field) readText() (string, error) {
	// YAML would drop a first word that starts with & or !, as an anchor or a tag.
	if f.node.Kind != yaml.ScalarNode || f.node.Anchor != "" || f.node.Style&yaml.TaggedStyle != 0 {
		return "", f.newError("must be text; put the value in quotes")
	}
	text := strings.TrimSpace(f.node.Value)
	if text == "" {
		return "", f.newError("must not be empty")
	}
	if strings.ContainsFunc(text, isControlCharacter) {
		return "", f.newError("must not contain a control character, received %q", text)
	}
	return text, nil
}

// readSentence is readText for prose, in which " #" is as likely to be text as a comment.
func (f field) readSentence() (string, error) {
	isUnquoted := f.node.Style == 0
	if isUnquoted && f.node.LineComment != "" {
		return "", f.newError("%q would be dropped as a comment; put the text in quotes", f.node.LineComment)
	}
	return f.readText()
}

func isControlCharacter(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}
