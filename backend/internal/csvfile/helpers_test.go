package csvfile_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/dataset/datasettest"
)

func writeFixture(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(1, datasettest.NewRows()), false))
	return directory
}

func readFile(t *testing.T, directory, name string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return string(content)
}

// writeEditedFixture passes contacts.csv, without its byte-order mark, through edit.
func writeEditedFixture(t *testing.T, edit func(string) string) string {
	t.Helper()
	directory := writeFixture(t)
	original := strings.TrimPrefix(readFile(t, directory, "contacts.csv"), "\ufeff")
	edited := edit(original)
	require.NotEqual(t, original, edited, "the edit matched nothing")
	require.NoError(t, os.WriteFile(filepath.Join(directory, "contacts.csv"), []byte(edited), 0o644))
	return directory
}

func replaceFirst(old, replacement string) func(string) string {
	return func(text string) string { return strings.Replace(text, old, replacement, 1) }
}

func readProblems(t *testing.T, directory string) []csvfile.Problem {
	t.Helper()
	_, err := csvfile.ReadRows(directory)
	var invalidError *csvfile.InvalidError
	require.ErrorAs(t, err, &invalidError)
	return invalidError.Problems
}
