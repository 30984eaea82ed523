// Package dataset defines the directory's rows, their validation rules and their releases.
// It performs no I/O.
package dataset

import (
	"slices"
	"strings"
	"time"
)

// Table names, used for both CSV files and PostgreSQL tables.
const (
	TableProvinces  = "provinces"
	TableDistricts  = "districts"
	TablePalikas    = "palikas"
	TableCategories = "categories"
	TableSources    = "sources"
	TableContacts   = "contacts"
)

// RowHeader is embedded in every row. UpdatedAt and Deleted are set only on published rows.
type RowHeader struct {
	ID        string
	UpdatedAt time.Time
	Deleted   bool
}

// Header implements Row.
func (h *RowHeader) Header() *RowHeader { return h }

// Row is a row of any table.
type Row interface {
	Header() *RowHeader
	// Fields returns the row's columns in order, without UpdatedAt and Deleted.
	Fields() []Field
}

// Dataset holds the rows of all six tables.
type Dataset struct {
	Provinces  []*Province
	Districts  []*District
	Palikas    []*Palika
	Categories []*Category
	Sources    []*Source
	Contacts   []*Contact
}

// Table gives type-independent access to one table of a Dataset.
type Table struct {
	Name string
	// NewRow returns an empty row of the table's type.
	NewRow func() Row
	// Append adds a row of the table's type to the Dataset.
	Append func(Row)
	// Rows returns the current rows in a new slice.
	Rows func() []Row
}

// Tables returns the tables of d, each after the tables that it references.
func (d *Dataset) Tables() []Table {
	return []Table{
		newTable(TableProvinces, &d.Provinces),
		newTable(TableDistricts, &d.Districts),
		newTable(TablePalikas, &d.Palikas),
		newTable(TableCategories, &d.Categories),
		newTable(TableSources, &d.Sources),
		newTable(TableContacts, &d.Contacts),
	}
}

type rowPointer[T any] interface {
	*T
	Row
}

func newTable[T any, P rowPointer[T]](name string, rows *[]P) Table {
	return Table{
		Name:   name,
		NewRow: func() Row { return P(new(T)) },
		Append: func(row Row) { *rows = append(*rows, row.(P)) },
		Rows: func() []Row {
			result := make([]Row, len(*rows))
			for index, row := range *rows {
				result[index] = row
			}
			return result
		},
	}
}

// Columns returns the table's column names in order.
func (t Table) Columns() []string {
	var columns []string
	for _, field := range t.NewRow().Fields() {
		columns = append(columns, field.Column)
	}
	return columns
}

// SortedRows returns the table's rows ordered by ID.
func (t Table) SortedRows() []Row {
	rows := t.Rows()
	slices.SortFunc(rows, func(a, b Row) int { return strings.Compare(a.Header().ID, b.Header().ID) })
	return rows
}

// Filter returns the rows for which keep is true, ordered by ID. The rows are shared with d.
func (d *Dataset) Filter(keep func(*RowHeader) bool) *Dataset {
	result := &Dataset{}
	resultTables := result.Tables()
	for index, table := range d.Tables() {
		for _, row := range table.SortedRows() {
			if keep(row.Header()) {
				resultTables[index].Append(row)
			}
		}
	}
	return result
}

// WithoutDeleted returns the rows that are not marked deleted, ordered by ID.
func (d *Dataset) WithoutDeleted() *Dataset {
	return d.Filter(func(header *RowHeader) bool { return !header.Deleted })
}

func indexByID[R Row](rows []R) map[string]R {
	index := make(map[string]R, len(rows))
	for _, row := range rows {
		index[row.Header().ID] = row
	}
	return index
}
