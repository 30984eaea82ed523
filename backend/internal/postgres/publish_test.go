package postgres_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
	"guhar/backend/internal/postgres"
	"guhar/backend/internal/postgres/postgrestest"
)

func publishRows(t *testing.T, store *postgres.Store, version int, rows *dataset.Dataset) dataset.Plan {
	t.Helper()
	plan, err := store.Publish(t.Context(), datasettest.NewSnapshot(version, rows), postgres.PublishOptions{AllowMassRemoval: true})
	require.NoError(t, err)
	return plan
}

func loadHistory(t *testing.T, store *postgres.Store) dataset.History {
	t.Helper()
	history, err := store.LoadHistory(t.Context())
	require.NoError(t, err)
	return history
}

// newPublishedStore returns a store that holds the fixture as version 1.
func newPublishedStore(t *testing.T) (*postgres.Store, string) {
	t.Helper()
	store, databaseURL := postgrestest.NewStore(t)
	publishRows(t, store, 1, datasettest.NewRows())
	return store, databaseURL
}

func assertFixtureIsIntact(t *testing.T, store *postgres.Store) {
	t.Helper()
	history := loadHistory(t, store)
	require.Equal(t, []dataset.Release{datasettest.NewSnapshot(1, datasettest.NewRows()).Release}, history.Releases)
	datasettest.AssertEqualRows(t, datasettest.NewRows(), history.Snapshot().Rows)
}

func TestPublishStoresEveryField(t *testing.T) {
	store, _ := newPublishedStore(t)
	assertFixtureIsIntact(t, store)
}

func TestPublishSameReleaseChangesNothing(t *testing.T) {
	store, _ := newPublishedStore(t)

	plan := publishRows(t, store, 1, datasettest.NewRows())

	require.True(t, plan.AlreadyPublished)
	assertFixtureIsIntact(t, store)
}

func TestPublishStampsOnlyChangedRows(t *testing.T) {
	store, _ := newPublishedStore(t)
	rows := datasettest.NewRows()
	rows.Contacts[1].Email = ""

	publishRows(t, store, 5, rows)

	history := loadHistory(t, store)
	changed := history.ChangesSince(history.Releases[0]).Rows
	datasettest.AssertEqualRows(t, &dataset.Dataset{Contacts: rows.Contacts[1:2]}, changed)
	require.Equal(t, datasettest.GetPublishedAt(5), changed.Contacts[0].UpdatedAt)
}

func TestPublishDryRunWritesNothing(t *testing.T) {
	store, _ := newPublishedStore(t)
	rows := datasettest.NewRows()
	rows.Contacts[1].Name = "Renamed"

	plan, err := store.Publish(t.Context(), datasettest.NewSnapshot(2, rows), postgres.PublishOptions{DryRun: true})

	require.NoError(t, err)
	require.Contains(t, plan.String(), "Renamed")
	assertFixtureIsIntact(t, store)
}

func TestPublishRefusesMassRemovalByDefault(t *testing.T) {
	store, _ := newPublishedStore(t)
	rows := datasettest.NewRows()
	rows.Contacts = rows.Contacts[:5]

	_, err := store.Publish(t.Context(), datasettest.NewSnapshot(2, rows), postgres.PublishOptions{})

	require.ErrorIs(t, err, dataset.ErrMassRemoval)
	assertFixtureIsIntact(t, store)
}

func TestPublishRollsBackAfterWriteError(t *testing.T) {
	store, databaseURL := newPublishedStore(t)
	postgrestest.ExecuteSQL(t, databaseURL, "ALTER TABLE contacts ADD CHECK (name <> 'Rejected')")
	rows := datasettest.NewRows()
	rows.Provinces[0].Name = "Written first"
	rows.Contacts[1].Name = "Rejected"

	_, err := store.Publish(t.Context(), datasettest.NewSnapshot(2, rows), postgres.PublishOptions{})

	require.ErrorContains(t, err, "write contacts")
	assertFixtureIsIntact(t, store)
}

func TestConcurrentPublishesLeaveNewestRelease(t *testing.T) {
	store, _ := newPublishedStore(t)
	var publishers sync.WaitGroup
	var newest dataset.Snapshot
	for version := 2; version <= 9; version++ {
		rows := datasettest.NewRows()
		rows.Contacts[version].Name = "Edited"
		snapshot := datasettest.NewSnapshot(version, rows)
		newest = snapshot
		publishers.Go(func() {
			if _, err := store.Publish(t.Context(), snapshot, postgres.PublishOptions{}); err != nil {
				assert.ErrorIs(t, err, dataset.ErrReleaseOrder)
			}
		})
	}
	publishers.Wait()

	datasettest.AssertEqualRows(t, newest.Rows, loadHistory(t, store).Snapshot().Rows)
}

// Each release keeps, edits or omits each hospital at random, so rows are also removed and restored.
func TestChangesSinceAnyReleaseYieldLatestRows(t *testing.T) {
	store, _ := postgrestest.NewStore(t)
	random := rand.New(rand.NewPCG(1, 2))
	var snapshots []dataset.Snapshot
	for version := 1; version < 40; version += 1 + random.IntN(3) {
		rows := datasettest.NewRows()
		rows.Contacts[1+random.IntN(datasettest.HospitalCount)].Name = fmt.Sprint("Edited in ", version)
		rows.Contacts = slices.DeleteFunc(rows.Contacts, func(c *dataset.Contact) bool { return !c.IsNational && random.IntN(4) == 0 })
		publishRows(t, store, version, rows)
		snapshots = append(snapshots, datasettest.NewSnapshot(version, rows))

		history := loadHistory(t, store)
		for _, base := range snapshots {
			changes := history.ChangesSince(history.FindBase(base.Release.PublishedAt))
			require.Equal(t, base.Release.Version, changes.BaseVersion)
			datasettest.AssertEqualRows(t, rows, applyContactChanges(base.Rows, changes.Rows.Contacts))
		}
	}
}

func applyContactChanges(base *dataset.Dataset, changed []*dataset.Contact) *dataset.Dataset {
	result := *base
	result.Contacts = slices.Clone(base.Contacts)
	for _, contact := range changed {
		result.Contacts = slices.DeleteFunc(result.Contacts, func(c *dataset.Contact) bool { return c.ID == contact.ID })
		result.Contacts = append(result.Contacts, contact)
	}
	return result.WithoutDeleted()
}
