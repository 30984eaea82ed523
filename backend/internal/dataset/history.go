package dataset

import (
	"slices"
	"time"
)

// History is the published state: every release, and the last state of every row ever published.
type History struct {
	// Releases is in ascending order and not empty.
	Releases []Release
	// Rows includes deleted rows.
	Rows *Dataset
}

// Changes holds the rows that turn release BaseVersion into Release.
// If BaseVersion is 0, the rows are the whole dataset.
type Changes struct {
	Release      Release
	ContactCount int
	BaseVersion  int
	Rows         *Dataset
}

// Changes returns s as the changes since an empty dataset.
func (s Snapshot) Changes() Changes {
	return Changes{Release: s.Release, ContactCount: len(s.Rows.Contacts), Rows: s.Rows.WithoutDeleted()}
}

// Latest returns the newest release.
func (h History) Latest() Release {
	return h.Releases[len(h.Releases)-1]
}

// Snapshot returns the newest release with its rows.
func (h History) Snapshot() Snapshot {
	return Snapshot{Release: h.Latest(), Rows: h.Rows.WithoutDeleted()}
}

// FindBase returns the newest release published at or before since, or the zero Release.
func (h History) FindBase(since time.Time) Release {
	for _, release := range slices.Backward(h.Releases) {
		if !release.PublishedAt.After(since) {
			return release
		}
	}
	return Release{}
}

// ChangesSince returns the rows updated after base, or the whole dataset if base is the zero Release.
func (h History) ChangesSince(base Release) Changes {
	changes := h.Snapshot().Changes()
	if base.Version > 0 {
		changes.BaseVersion = base.Version
		changes.Rows = h.Rows.Filter(func(header *RowHeader) bool { return header.UpdatedAt.After(base.PublishedAt) })
	}
	return changes
}
