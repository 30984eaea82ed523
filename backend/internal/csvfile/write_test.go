package csvfile_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/dataset/datasettest"
)

func TestWriteSnapshotRoundTrips(t *testing.T) {
	for _, name := range []string{"Police", "=1+1", "+977 desk", "-", "@home", "'quoted'", "'=1", `a "b", c`} {
		t.Run(name, func(t *testing.T) {
			rows := datasettest.NewRows()
			rows.Contacts[0].Name = name
			expected, directory := datasettest.NewSnapshot(4, rows), t.TempDir()

			require.NoError(t, csvfile.WriteSnapshot(directory, expected, false))

			actual, err := csvfile.ReadSnapshot(directory)
			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestWriteSnapshotEscapesFormulas(t *testing.T) {
	for _, formula := range []string{"=1+1", "+1+1", "-1+1", "@SUM(A1)"} {
		t.Run(formula, func(t *testing.T) {
			rows, directory := datasettest.NewRows(), t.TempDir()
			rows.Contacts[0].Name = formula

			require.NoError(t, csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(1, rows), false))

			require.Contains(t, readFile(t, directory, "contacts.csv"), ",'"+formula+",")
		})
	}
}

func TestWriteSnapshotKeepsUnpublishedEdits(t *testing.T) {
	directory := writeEditedFixture(t, replaceFirst("Hospital 1", "Edited"))

	err := csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(1, datasettest.NewRows()), false)

	require.ErrorIs(t, err, csvfile.ErrWouldOverwrite)
	require.Contains(t, readFile(t, directory, "contacts.csv"), "Edited")
}

func TestWriteSnapshotReplacesEditsWithOverwrite(t *testing.T) {
	directory := writeEditedFixture(t, replaceFirst("Hospital 1", "Edited"))

	require.NoError(t, csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(1, datasettest.NewRows()), true))

	require.NotContains(t, readFile(t, directory, "contacts.csv"), "Edited")
}

func TestWriteSnapshotReplacesNothingIfOneFileFails(t *testing.T) {
	directory := writeEditedFixture(t, replaceFirst("Hospital 1", "Edited"))
	blockedPath := filepath.Join(directory, "sources.csv")
	require.NoError(t, os.Remove(blockedPath))
	require.NoError(t, os.Mkdir(blockedPath, 0o755))

	err := csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(1, datasettest.NewRows()), true)

	require.ErrorContains(t, err, "sources.csv")
	require.Contains(t, readFile(t, directory, "contacts.csv"), "Edited")
}
