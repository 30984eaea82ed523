package dataset

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"
)

var (
	// ErrChecksumMismatch means that rows were edited after their release was recorded.
	ErrChecksumMismatch = errors.New("the rows do not match the checksum in release.json")
	// ErrNotPublished means that the database holds no release.
	ErrNotPublished = errors.New("no release is published")
)

// Release identifies one version of the dataset. The zero value precedes version 1.
type Release struct {
	Version     int       `json:"version"`
	PublishedAt time.Time `json:"publishedAt"`
	Checksum    string    `json:"checksum"`
}

// Checksum returns the SHA-256 of the rows' values. Row order does not affect it.
func (d *Dataset) Checksum() string {
	hash := sha256.New()
	var buffer []byte
	for _, table := range d.Tables() {
		for _, row := range table.SortedRows() {
			// Validate rejects control characters, so NUL and LF are unambiguous delimiters.
			buffer = append(buffer[:0], table.Name...)
			for _, value := range FormatRow(row) {
				buffer = append(append(buffer, 0), value...)
			}
			hash.Write(append(buffer, '\n'))
		}
	}
	return hex.EncodeToString(hash.Sum(nil))
}

// Next returns the release of rows: r itself if rows are unchanged, otherwise the next version.
// PublishedAt increases even if now precedes r.PublishedAt.
func (r Release) Next(rows *Dataset, now time.Time) Release {
	checksum := rows.Checksum()
	if checksum == r.Checksum {
		return r
	}
	publishedAt := now.UTC().Truncate(time.Second)
	if !publishedAt.After(r.PublishedAt) {
		publishedAt = r.PublishedAt.Add(time.Second)
	}
	return Release{Version: r.Version + 1, PublishedAt: publishedAt, Checksum: checksum}
}

// Validate checks the form of r's fields.
func (r Release) Validate() error {
	_, utcOffset := r.PublishedAt.Zone()
	switch {
	case r.Version < 1:
		return fmt.Errorf("version %d is less than 1", r.Version)
	case r.PublishedAt.IsZero() || r.PublishedAt.Nanosecond() != 0 || utcOffset != 0:
		return fmt.Errorf("publishedAt %s is not a UTC time in whole seconds", r.PublishedAt.Format(time.RFC3339Nano))
	case len(r.Checksum) != hex.EncodedLen(sha256.Size):
		return fmt.Errorf("checksum %q is not a SHA-256 in hexadecimal", r.Checksum)
	}
	return nil
}

// Equal reports whether r and other are the same release.
func (r Release) Equal(other Release) bool {
	return r.Version == other.Version && r.PublishedAt.Equal(other.PublishedAt) && r.Checksum == other.Checksum
}

// Snapshot is a release with its complete rows, none of them deleted.
type Snapshot struct {
	Release Release
	Rows    *Dataset
}

// NewSnapshot returns ErrChecksumMismatch unless rows are the rows of release.
func NewSnapshot(release Release, rows *Dataset) (Snapshot, error) {
	if rows.Checksum() != release.Checksum {
		return Snapshot{}, ErrChecksumMismatch
	}
	return Snapshot{Release: release, Rows: rows}, nil
}
