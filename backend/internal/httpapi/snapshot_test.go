package httpapi

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
)

func encodeRows(t *testing.T, rows *dataset.Dataset) string {
	t.Helper()
	content, err := EncodeSnapshot(datasettest.NewSnapshot(1, rows))
	require.NoError(t, err)
	return string(content)
}

func TestSnapshotEqualsServedDatasetWithoutUpdatedAt(t *testing.T) {
	served := newAPI(t).sendGet("/dataset/changes").Body.String()

	expected := strings.ReplaceAll(served, `,"updatedAt":"2026-06-01T01:00:00Z"`, "")

	require.JSONEq(t, expected, encodeRows(t, datasettest.NewRows()))
}

func TestSnapshotDoesNotDependOnRowOrder(t *testing.T) {
	rows := datasettest.NewRows()
	slices.Reverse(rows.Contacts)

	require.Equal(t, encodeRows(t, datasettest.NewRows()), encodeRows(t, rows))
}

func TestSnapshotHasOneLinePerRow(t *testing.T) {
	rows := datasettest.NewRows()
	lineCount := strings.Count(encodeRows(t, rows), "\n")

	rows.Contacts = append(rows.Contacts, datasettest.NewHospital(50))

	require.Equal(t, lineCount+1, strings.Count(encodeRows(t, rows), "\n"))
}
