package csvfile

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"guhar/backend/internal/dataset"
)

// ErrWouldOverwrite means that an export would replace files that differ from the exported release.
var ErrWouldOverwrite = errors.New("the directory holds data that differs from the published release")

// byteOrderMark makes Excel open the file as UTF-8.
const byteOrderMark = "\ufeff"

// WriteSnapshot writes the CSV files and release.json of snapshot to directory.
// Unless overwrite is true, it replaces existing files only if they hold the same release.
func WriteSnapshot(directory string, snapshot dataset.Snapshot, overwrite bool) error {
	releaseContent, err := encodeRelease(snapshot.Release)
	if err != nil {
		return err
	}
	files := map[string][]byte{releaseFileName: releaseContent}
	for _, table := range snapshot.Rows.Tables() {
		if files[getFileName(table)], err = encodeTable(table); err != nil {
			return err
		}
	}

	if !overwrite && containsAnyFile(directory, files) {
		if existing, err := ReadSnapshot(directory); err != nil || !existing.Release.Equal(snapshot.Release) {
			return fmt.Errorf("export to %s: %w", directory, ErrWouldOverwrite)
		}
	}
	return ReplaceFiles(directory, files)
}

func containsAnyFile(directory string, files map[string][]byte) bool {
	for name := range files {
		if _, err := os.Stat(filepath.Join(directory, name)); err == nil {
			return true
		}
	}
	return false
}

func encodeTable(table dataset.Table) ([]byte, error) {
	records := [][]string{table.Columns()}
	for _, row := range table.SortedRows() {
		cells := dataset.FormatRow(row)
		for index, cell := range cells {
			cells[index] = escapeCell(cell)
		}
		records = append(records, cells)
	}
	buffer := bytes.NewBufferString(byteOrderMark)
	if err := csv.NewWriter(buffer).WriteAll(records); err != nil {
		return nil, fmt.Errorf("encode %s: %w", getFileName(table), err)
	}
	return buffer.Bytes(), nil
}

// ReplaceFiles writes files, keyed by name, to directory. It writes all of them to a staging
// directory before it renames any, so a failed write leaves the existing files intact.
func ReplaceFiles(directory string, files map[string][]byte) error {
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return fmt.Errorf("create output directory: %w", err)
	}
	stagingDirectory, err := os.MkdirTemp(directory, ".staging-")
	if err != nil {
		return fmt.Errorf("create staging directory: %w", err)
	}
	defer os.RemoveAll(stagingDirectory)

	for name, content := range files {
		if info, err := os.Stat(filepath.Join(directory, name)); err == nil && info.IsDir() {
			return fmt.Errorf("replace %s: it is a directory", filepath.Join(directory, name))
		}
		if err := os.WriteFile(filepath.Join(stagingDirectory, name), content, 0o644); err != nil {
			return fmt.Errorf("stage %s: %w", name, err)
		}
	}
	for name := range files {
		if err := os.Rename(filepath.Join(stagingDirectory, name), filepath.Join(directory, name)); err != nil {
			return fmt.Errorf("replace %s: %w", name, err)
		}
	}
	return nil
}
