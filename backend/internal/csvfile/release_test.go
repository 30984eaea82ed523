package csvfile_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/csvfile"
)

func TestReadSnapshotRefusesUnreleasedEdit(t *testing.T) {
	_, err := csvfile.ReadSnapshot(writeEditedFixture(t, replaceFirst("Hospital 1", "Edited")))

	require.ErrorContains(t, err, "run `guhar release ")
}

func TestAdvanceReleaseRecordsEdit(t *testing.T) {
	directory := writeEditedFixture(t, replaceFirst("Hospital 1", "Edited"))

	_, _, err := csvfile.AdvanceRelease(directory, time.Now())

	require.NoError(t, err)
	snapshot, err := csvfile.ReadSnapshot(directory)
	require.NoError(t, err)
	require.Equal(t, 2, snapshot.Release.Version)
}

func TestAdvanceReleaseIgnoresFormattingChange(t *testing.T) {
	directory := writeEditedFixture(t, replaceFirst(",true,", ",TRUE,"))
	expected := readFile(t, directory, "release.json")

	_, advanced, err := csvfile.AdvanceRelease(directory, time.Now())

	require.NoError(t, err)
	require.False(t, advanced)
	require.Equal(t, expected, readFile(t, directory, "release.json"))
}

func TestAdvanceReleaseDoesNotRestartVersionsAfterCorruption(t *testing.T) {
	for _, content := range []string{"<<<<<<< HEAD", "{}"} {
		t.Run(content, func(t *testing.T) {
			directory := writeFixture(t)
			require.NoError(t, os.WriteFile(filepath.Join(directory, "release.json"), []byte(content), 0o644))

			_, _, err := csvfile.AdvanceRelease(directory, time.Now())

			require.ErrorContains(t, err, "restore the file")
		})
	}
}
