package csvfile

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"guhar/backend/internal/dataset"
)

const releaseFileName = "release.json"

// ReadSnapshot returns the rows in directory with their release.
// It fails if the rows were edited after release.json was written.
func ReadSnapshot(directory string) (dataset.Snapshot, error) {
	rows, release, err := readDirectory(directory)
	if err != nil {
		return dataset.Snapshot{}, err
	}
	if release.Version == 0 {
		return dataset.Snapshot{}, fmt.Errorf("%s has no %s; run `guhar release %[1]s`", directory, releaseFileName)
	}
	snapshot, err := dataset.NewSnapshot(release, rows)
	if err != nil {
		return dataset.Snapshot{}, fmt.Errorf("%w; run `guhar release %s`", err, directory)
	}
	return snapshot, nil
}

// AdvanceRelease records the rows in directory as the next release, unless they are unchanged.
func AdvanceRelease(directory string, now time.Time) (release dataset.Release, advanced bool, err error) {
	rows, previous, err := readDirectory(directory)
	if err != nil {
		return dataset.Release{}, false, err
	}
	release = previous.Next(rows, now)
	if release.Equal(previous) {
		return release, false, nil
	}
	content, err := encodeRelease(release)
	if err != nil {
		return dataset.Release{}, false, err
	}
	return release, true, ReplaceFiles(directory, map[string][]byte{releaseFileName: content})
}

// readDirectory returns the zero Release if directory has no release.json.
func readDirectory(directory string) (*dataset.Dataset, dataset.Release, error) {
	rows, err := ReadRows(directory)
	if err != nil {
		return nil, dataset.Release{}, err
	}
	release, err := readRelease(filepath.Join(directory, releaseFileName))
	return rows, release, err
}

func readRelease(path string) (dataset.Release, error) {
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return dataset.Release{}, nil
	}
	if err != nil {
		return dataset.Release{}, fmt.Errorf("read release: %w", err)
	}
	var release dataset.Release
	if err = json.Unmarshal(content, &release); err == nil {
		err = release.Validate()
	}
	if err != nil {
		return dataset.Release{}, fmt.Errorf("parse %s: %w; restore the file from version control", path, err)
	}
	return release, nil
}

func encodeRelease(release dataset.Release) ([]byte, error) {
	content, err := json.MarshalIndent(release, "", "  ")
	if err != nil {
		return nil, fmt.Errorf("encode %s: %w", releaseFileName, err)
	}
	return append(content, '\n'), nil
}
