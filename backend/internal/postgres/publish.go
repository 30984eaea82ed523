package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"guhar/backend/internal/dataset"
)

// PublishOptions modifies Publish.
type PublishOptions struct {
	// DryRun performs every check and writes nothing.
	DryRun bool
	// AllowMassRemoval disables the check for dataset.ErrMassRemoval.
	AllowMassRemoval bool
}

// Publish makes snapshot the published release, in one transaction.
// With dataset.ErrMassRemoval it also returns the refused plan.
func (s *Store) Publish(ctx context.Context, snapshot dataset.Snapshot, options PublishOptions) (dataset.Plan, error) {
	var plan dataset.Plan
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		// EXCLUSIVE mode blocks other publishers and no reader.
		if _, err := tx.Exec(ctx, "LOCK TABLE releases IN EXCLUSIVE MODE"); err != nil {
			return err
		}
		if plan, err = createPlan(ctx, tx, snapshot); err != nil {
			return err
		}
		if err := plan.CheckRemovals(); err != nil && !options.AllowMassRemoval {
			return err
		}
		if options.DryRun || plan.AlreadyPublished {
			return nil
		}
		return applyPlan(ctx, tx, plan)
	})
	return plan, s.wrapError("publish", err)
}

func createPlan(ctx context.Context, tx pgx.Tx, next dataset.Snapshot) (dataset.Plan, error) {
	history, err := selectHistory(ctx, tx)
	if errors.Is(err, dataset.ErrNotPublished) {
		return dataset.NewPlan(dataset.Snapshot{Rows: &dataset.Dataset{}}, next)
	}
	if err != nil {
		return dataset.Plan{}, err
	}
	return dataset.NewPlan(history.Snapshot(), next)
}

func applyPlan(ctx context.Context, tx pgx.Tx, plan dataset.Plan) error {
	release := plan.Release
	for _, diff := range plan.Tables {
		if err := upsertRows(ctx, tx, diff.Table, encodeDiff(diff, release.PublishedAt)); err != nil {
			return fmt.Errorf("write %s: %w", diff.Table.Name, err)
		}
	}
	_, err := tx.Exec(ctx, "INSERT INTO releases (version, published_at, checksum) VALUES ($1, $2, $3)",
		release.Version, release.PublishedAt, release.Checksum)
	if err != nil {
		return fmt.Errorf("record version %d: %w", release.Version, err)
	}
	return nil
}

// encodeDiff returns the stored values of every row in diff, stamped with updatedAt.
func encodeDiff(diff dataset.TableDiff, updatedAt time.Time) [][]any {
	var rows [][]any
	appendRow := func(row dataset.Row, deleted bool) {
		var values []any
		for _, field := range row.Fields() {
			values = append(values, getStoredValue(field))
		}
		rows = append(rows, append(values, updatedAt, deleted))
	}
	for _, row := range diff.Added {
		appendRow(row, false)
	}
	for _, change := range diff.Changed {
		appendRow(change.Row, false)
	}
	for _, row := range diff.Removed {
		appendRow(row, true)
	}
	return rows
}
