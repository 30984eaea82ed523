package dataset_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
)

func planAfterFixture(t *testing.T, rows *dataset.Dataset) dataset.Plan {
	t.Helper()
	plan, err := dataset.NewPlan(datasettest.NewSnapshot(1, datasettest.NewRows()), datasettest.NewSnapshot(2, rows))
	require.NoError(t, err)
	return plan
}

func TestPlanListsAddedChangedAndRemovedRows(t *testing.T) {
	rows := datasettest.NewRows()
	rows.Contacts[1].Phones = []string{"061-400001"}
	rows.Contacts[2] = datasettest.NewHospital(50)

	require.Equal(t, `contacts: 1 added, 1 changed, 1 removed
  + hospital-050 (Hospital 50)
  ~ hospital-001 (Hospital 1)
      phones: "061-400000|9800000000" -> "061-400001"
  - hospital-002 (Hospital 2)
`, planAfterFixture(t, rows).String())
}

func TestCheckRemovalsAllowsExactlyTenPercent(t *testing.T) {
	rows := datasettest.NewRows()
	rows.Contacts = rows.Contacts[:18]
	require.NoError(t, planAfterFixture(t, rows).CheckRemovals())
}

func TestCheckRemovalsIsNotOffsetByAdditions(t *testing.T) {
	rows := datasettest.NewRows()
	for index := 1; index <= 3; index++ {
		rows.Contacts[index] = datasettest.NewHospital(100 + index)
	}
	require.ErrorIs(t, planAfterFixture(t, rows).CheckRemovals(), dataset.ErrMassRemoval)
}

func TestNewPlanRefusesReleaseOutOfOrder(t *testing.T) {
	published := datasettest.NewSnapshot(2, datasettest.NewRows())
	edits := map[string]func(*dataset.Release){
		"older version":                      func(r *dataset.Release) { r.Version = 1 },
		"same version with another checksum": func(r *dataset.Release) { r.Checksum = "other" },
		"same version with another time":     func(r *dataset.Release) { r.PublishedAt = r.PublishedAt.Add(time.Hour) },
		"newer version with the same time":   func(r *dataset.Release) { r.Version = 3 },
	}
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			next := published
			edit(&next.Release)

			_, err := dataset.NewPlan(published, next)

			require.ErrorIs(t, err, dataset.ErrReleaseOrder)
		})
	}
}
