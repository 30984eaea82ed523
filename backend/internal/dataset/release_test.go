package dataset_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
)

func TestChecksumIgnoresRowOrder(t *testing.T) {
	rows := datasettest.NewRows()
	slices.Reverse(rows.Contacts)
	require.Equal(t, datasettest.NewRows().Checksum(), rows.Checksum())
}

func TestChecksumDependsOnPhoneOrder(t *testing.T) {
	rows := datasettest.NewRows()
	slices.Reverse(rows.Contacts[1].Phones)
	require.NotEqual(t, datasettest.NewRows().Checksum(), rows.Checksum())
}

func TestNextKeepsReleaseOfUnchangedRows(t *testing.T) {
	snapshot := datasettest.NewSnapshot(3, datasettest.NewRows())
	require.Equal(t, snapshot.Release, snapshot.Release.Next(snapshot.Rows, time.Now()))
}

func TestNextUsesWholeSecondsInUTC(t *testing.T) {
	now := time.Date(2026, 7, 1, 11, 45, 7, 999, time.FixedZone("NPT", 5*3600+45*60))

	release := dataset.Release{}.Next(datasettest.NewRows(), now)

	require.Equal(t, "2026-07-01T06:00:07Z", release.PublishedAt.Format(time.RFC3339Nano))
}

func TestNextAdvancesWhenClockIsBehind(t *testing.T) {
	previous := dataset.Release{Version: 3, PublishedAt: datasettest.GetPublishedAt(3)}

	release := previous.Next(datasettest.NewRows(), datasettest.GetPublishedAt(1))

	require.Equal(t, 4, release.Version)
	require.Equal(t, previous.PublishedAt.Add(time.Second), release.PublishedAt)
}
