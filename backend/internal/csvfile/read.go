// Package csvfile reads and writes a data directory: six CSV files and release.json.
package csvfile

import (
	"cmp"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"guhar/backend/internal/dataset"
)

// tableFile holds a table's unparsed records; index i is the source of the table's row i.
type tableFile struct {
	path    string
	columns []string
	records []record
}

func getFileName(table dataset.Table) string {
	return table.Name + ".csv"
}

// ReadRows parses and validates the CSV files in directory. Defects are returned as *InvalidError.
func ReadRows(directory string) (*dataset.Dataset, error) {
	if _, err := os.ReadDir(directory); err != nil {
		return nil, fmt.Errorf("read data directory: %w", err)
	}

	rows := &dataset.Dataset{}
	files := map[string]tableFile{}
	var problems []Problem
	isIncomplete := map[string]bool{}
	for _, table := range rows.Tables() {
		file := tableFile{path: filepath.Join(directory, getFileName(table)), columns: table.Columns()}
		var structureProblems []Problem
		file.records, structureProblems = readRecords(file.path, file.columns)
		isIncomplete[table.Name] = len(structureProblems) > 0
		problems = append(problems, structureProblems...)
		problems = append(problems, file.parseInto(table)...)
		files[table.Name] = file
	}

	for _, violation := range rows.Validate() {
		// A row that seems absent from an incomplete table may be one that could not be read.
		if !isIncomplete[violation.SearchedTable] {
			problems = append(problems, files[violation.Table].locate(violation))
		}
	}
	if len(problems) > 0 {
		return nil, &InvalidError{Problems: sortProblems(problems)}
	}
	return rows, nil
}

func (f tableFile) parseInto(table dataset.Table) []Problem {
	var problems []Problem
	for rowIndex, record := range f.records {
		row := table.NewRow()
		for index, field := range row.Fields() {
			if err := parseCell(record.cells[index], field); err != nil {
				problems = append(problems, f.locate(dataset.Violation{RowIndex: rowIndex, Column: field.Column, Reason: err.Error()}))
			}
		}
		table.Append(row)
	}
	return problems
}

func (f tableFile) locate(violation dataset.Violation) Problem {
	problem := Problem{Path: f.path, Column: violation.Column, Reason: violation.Reason}
	if violation.RowIndex != dataset.WholeTable {
		record := f.records[violation.RowIndex]
		problem.Line = record.line
		problem.Value = record.cells[slices.Index(f.columns, violation.Column)]
	}
	return problem
}

// sortProblems orders problems by location and keeps the first of each cell, which is the cause of the others.
func sortProblems(problems []Problem) []Problem {
	compareLocations := func(a, b Problem) int {
		return cmp.Or(cmp.Compare(a.Path, b.Path), cmp.Compare(a.Line, b.Line), cmp.Compare(a.Column, b.Column))
	}
	slices.SortStableFunc(problems, compareLocations)
	return slices.CompactFunc(problems, func(a, b Problem) bool { return compareLocations(a, b) == 0 })
}
