package dataset

import (
	"errors"
	"fmt"
	"time"
)

// MaxRemovedPercent is the share of the published contacts that a release may remove by default.
const MaxRemovedPercent = 10

var (
	// ErrReleaseOrder means that a release does not follow the published one.
	ErrReleaseOrder = errors.New("the release does not follow the published one")
	// ErrMassRemoval means that a release removes more than MaxRemovedPercent of the contacts.
	ErrMassRemoval = fmt.Errorf("the release removes more than %d%% of the contacts", MaxRemovedPercent)
)

// Plan is what publishing a release changes.
type Plan struct {
	Release Release
	// AlreadyPublished is true if Release is the published release. Tables is then empty.
	AlreadyPublished bool
	// Tables is in the order of Dataset.Tables.
	Tables []TableDiff

	previousContactCount int
}

// TableDiff holds the differences in one table, ordered by ID. A restored row is in Added.
type TableDiff struct {
	Table   Table
	Added   []Row
	Changed []RowChange
	Removed []Row
}

// RowChange holds the new state of a row and the fields in which it differs.
type RowChange struct {
	Row    Row
	Fields []FieldChange
}

// FieldChange holds a column's old and new value, in text form.
type FieldChange struct {
	Column   string
	OldValue string
	NewValue string
}

// NewPlan compares next with the published snapshot, whose Release is zero before the first publish.
func NewPlan(published, next Snapshot) (Plan, error) {
	plan := Plan{Release: next.Release, previousContactCount: len(published.Rows.Contacts)}
	if next.Release.Equal(published.Release) {
		plan.AlreadyPublished = true
		return plan, nil
	}
	if err := checkOrder(published.Release, next.Release); err != nil {
		return Plan{}, err
	}
	publishedTables := published.Rows.Tables()
	for index, table := range next.Rows.Tables() {
		plan.Tables = append(plan.Tables, diffTable(publishedTables[index], table))
	}
	return plan, nil
}

// CheckRemovals returns ErrMassRemoval if p removes too many contacts.
func (p Plan) CheckRemovals() error {
	for _, diff := range p.Tables {
		if diff.Table.Name == TableContacts && len(diff.Removed)*100 > p.previousContactCount*MaxRemovedPercent {
			return fmt.Errorf("%w (%d of %d)", ErrMassRemoval, len(diff.Removed), p.previousContactCount)
		}
	}
	return nil
}

func checkOrder(published, next Release) error {
	switch {
	case next.Version < published.Version:
		return fmt.Errorf("%w: version %d is older than version %d", ErrReleaseOrder, next.Version, published.Version)
	case next.Version == published.Version:
		return fmt.Errorf("%w: version %d is already published with a different checksum or publishedAt",
			ErrReleaseOrder, next.Version)
	case !next.PublishedAt.After(published.PublishedAt):
		return fmt.Errorf("%w: publishedAt %s is not after %s", ErrReleaseOrder,
			next.PublishedAt.Format(time.RFC3339), published.PublishedAt.Format(time.RFC3339))
	}
	return nil
}

func diffTable(published, next Table) TableDiff {
	diff := TableDiff{Table: next}
	publishedByID, nextByID := indexByID(published.Rows()), indexByID(next.Rows())
	for _, row := range next.SortedRows() {
		if oldRow := publishedByID[row.Header().ID]; oldRow == nil {
			diff.Added = append(diff.Added, row)
		} else if fields := diffFields(oldRow, row); len(fields) > 0 {
			diff.Changed = append(diff.Changed, RowChange{Row: row, Fields: fields})
		}
	}
	for _, row := range published.SortedRows() {
		if nextByID[row.Header().ID] == nil {
			diff.Removed = append(diff.Removed, row)
		}
	}
	return diff
}

func diffFields(oldRow, newRow Row) []FieldChange {
	var changes []FieldChange
	oldValues := FormatRow(oldRow)
	for index, field := range newRow.Fields() {
		if newValue := field.String(); newValue != oldValues[index] {
			changes = append(changes, FieldChange{Column: field.Column, OldValue: oldValues[index], NewValue: newValue})
		}
	}
	return changes
}
