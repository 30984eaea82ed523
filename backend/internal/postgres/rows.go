package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"guhar/backend/internal/dataset"
)

// Table and column names in this file's SQL are constants of package dataset, never input.

const selectReleasesSQL = "SELECT version, published_at, checksum FROM releases ORDER BY version"

func scanRelease(row pgx.CollectableRow) (dataset.Release, error) {
	var release dataset.Release
	err := row.Scan(&release.Version, &release.PublishedAt, &release.Checksum)
	release.PublishedAt = release.PublishedAt.UTC()
	return release, err
}

func selectHistory(ctx context.Context, tx pgx.Tx) (dataset.History, error) {
	rows, _ := tx.Query(ctx, selectReleasesSQL)
	releases, err := pgx.CollectRows(rows, scanRelease)
	if err != nil {
		return dataset.History{}, fmt.Errorf("select releases: %w", err)
	}
	if len(releases) == 0 {
		return dataset.History{}, dataset.ErrNotPublished
	}
	history := dataset.History{Releases: releases, Rows: &dataset.Dataset{}}
	for _, table := range history.Rows.Tables() {
		if err := selectInto(ctx, tx, table); err != nil {
			return dataset.History{}, fmt.Errorf("select %s: %w", table.Name, err)
		}
	}
	return history, nil
}

func getStoredColumns(table dataset.Table) []string {
	return append(table.Columns(), "updated_at", "deleted")
}

func selectInto(ctx context.Context, tx pgx.Tx, table dataset.Table) error {
	query := fmt.Sprintf("SELECT %s FROM %s", strings.Join(getStoredColumns(table), ", "), table.Name)
	rows, err := tx.Query(ctx, query)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		row := table.NewRow()
		header := row.Header()
		var targets []any
		for _, field := range row.Fields() {
			targets = append(targets, getScanTarget(field))
		}
		if err := rows.Scan(append(targets, &header.UpdatedAt, &header.Deleted)...); err != nil {
			return err
		}
		header.UpdatedAt = header.UpdatedAt.UTC()
		table.Append(row)
	}
	return rows.Err()
}

// getScanTarget returns a target that stores NULL in field as the zero value.
func getScanTarget(field dataset.Field) any {
	switch pointer := field.Pointer.(type) {
	case *string:
		return (*zeronull.Text)(pointer)
	case *int:
		return (*nullableInt)(pointer)
	}
	return field.Pointer
}

// nullableInt is an int that scans NULL as 0. Package zeronull has only sized integers.
type nullableInt int

func (n *nullableInt) Scan(source any) error {
	var value zeronull.Int8
	err := value.Scan(source)
	*n = nullableInt(value)
	return err
}

// getStoredValue returns an empty array for an absent list, and NULL for any other absent field.
func getStoredValue(field dataset.Field) any {
	if list, isList := field.Pointer.(*[]string); isList {
		return append([]string{}, *list...)
	}
	if !field.Required && field.String() == "" {
		return nil
	}
	return field.Pointer
}

// upsertRows inserts or replaces rows, which hold a value for each stored column of table.
func upsertRows(ctx context.Context, tx pgx.Tx, table dataset.Table, rows [][]any) error {
	// COPY cannot update, so the rows pass through a temporary table.
	stagingTable := "staged_" + table.Name
	if _, err := tx.Exec(ctx, fmt.Sprintf("CREATE TEMPORARY TABLE %s (LIKE %s) ON COMMIT DROP", stagingTable, table.Name)); err != nil {
		return err
	}
	columns := getStoredColumns(table)
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{stagingTable}, columns, pgx.CopyFromRows(rows)); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, fmt.Sprintf("INSERT INTO %s SELECT * FROM %s ON CONFLICT (id) DO UPDATE SET (%s) = (EXCLUDED.%s)",
		table.Name, stagingTable, strings.Join(columns, ", "), strings.Join(columns, ", EXCLUDED.")))
	return err
}
