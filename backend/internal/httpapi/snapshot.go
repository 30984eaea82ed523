package httpapi

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"guhar/backend/internal/dataset"
)

// EncodeSnapshot returns snapshot as a DatasetChanges document. The output is deterministic
// and has one row per line, so that an edit to one row changes one line.
func EncodeSnapshot(snapshot dataset.Snapshot) ([]byte, error) {
	compact, err := json.Marshal(convertChanges(snapshot.Changes()))
	if err != nil {
		return nil, fmt.Errorf("encode snapshot: %w", err)
	}
	var properties map[string]json.RawMessage
	if err := json.Unmarshal(compact, &properties); err != nil {
		return nil, fmt.Errorf("split snapshot into properties: %w", err)
	}

	var sections []string
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		value, err := formatProperty(properties[name])
		if err != nil {
			return nil, fmt.Errorf("format snapshot property %s: %w", name, err)
		}
		sections = append(sections, fmt.Sprintf("  %q: %s", name, value))
	}
	return []byte("{\n" + strings.Join(sections, ",\n") + "\n}\n"), nil
}

// formatProperty puts each element of an array on its own line, and leaves other values compact.
func formatProperty(value json.RawMessage) (string, error) {
	if value[0] != '[' {
		return string(value), nil
	}
	var elements []json.RawMessage
	if err := json.Unmarshal(value, &elements); err != nil {
		return "", err
	}
	lines := convertRows(elements, func(element json.RawMessage) string { return "\n    " + string(element) })
	return "[" + strings.Join(lines, ",") + "\n  ]", nil
}
