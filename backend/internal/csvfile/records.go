package csvfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxFileSize is the size limit of one CSV file, in bytes.
const MaxFileSize = 32 << 20

// maxHeaderLine is the last line on which the header may be, below any title rows.
const maxHeaderLine = 20

var (
	delimiters         = []rune{',', ';', '\t'}
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// record is one row of a file, with its cells in the order of the table's columns.
type record struct {
	line  int
	cells []string
}

type header struct {
	line      int
	delimiter rune
	names     []string
}

// readRecords returns the non-empty rows below the header, or the problems in the file's structure.
// It ignores named columns that are not in columns.
func readRecords(path string, columns []string) ([]record, []Problem) {
	text, err := readText(path)
	if err != nil {
		return nil, []Problem{{Path: path, Reason: err.Error()}}
	}
	lines := strings.SplitN(text, "\n", maxHeaderLine+1)
	header := findHeader(lines[:min(len(lines), maxHeaderLine)], columns)
	cellIndexes, err := header.locateColumns(columns)
	if err != nil {
		return nil, []Problem{{Path: path, Line: header.line, Reason: err.Error()}}
	}

	var records []record
	var problems []Problem
	reader := newReader(strings.Join(lines[header.line:], "\n"), header.delimiter)
	for {
		cells, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			reason := parseError.Err.Error() + "; enclose the cell in quotes and double each quote inside it"
			problems = append(problems, Problem{Path: path, Line: header.line + parseError.StartLine, Reason: reason})
			continue
		}
		if err != nil { // A strings.Reader fails only with io.EOF.
			return records, problems
		}
		if !slices.ContainsFunc(cells, isNotBlank) {
			continue
		}
		line, _ := reader.FieldPos(0)
		line += header.line
		if err := header.checkUnnamedCells(cells); err != nil {
			problems = append(problems, Problem{Path: path, Line: line, Reason: err.Error()})
			continue
		}
		records = append(records, record{line: line, cells: selectCells(cells, cellIndexes)})
	}
}

func readText(path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", fmt.Errorf("cannot open the file: %w", errors.Unwrap(err))
	}
	defer file.Close()

	content, err := io.ReadAll(io.LimitReader(file, MaxFileSize+1))
	if err != nil {
		return "", err
	}
	if len(content) > MaxFileSize {
		return "", fmt.Errorf("the file exceeds the size limit of %d MiB", MaxFileSize>>20)
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode text: %w", err)
	}
	return lineEndingReplacer.Replace(string(decoded)), nil
}

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With a tab delimiter, trimming would also consume empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// findHeader returns the line and delimiter that yield the most of columns, or the zero header.
func findHeader(lines, columns []string) header {
	var best header
	bestMatchCount := 0
	for lineIndex, line := range lines {
		for _, delimiter := range delimiters {
			names, err := newReader(line, delimiter).Read()
			if err != nil {
				continue
			}
			matchCount := 0
			for index, name := range names {
				names[index] = normalizeName(name)
				if slices.Contains(columns, names[index]) {
					matchCount++
				}
			}
			if matchCount > bestMatchCount {
				best, bestMatchCount = header{line: lineIndex + 1, delimiter: delimiter, names: names}, matchCount
			}
		}
	}
	return best
}

// locateColumns returns the cell index of each of columns.
func (h header) locateColumns(columns []string) ([]int, error) {
	if h.line == 0 {
		return nil, fmt.Errorf(`no header row; expected a "CSV UTF-8" file with the columns %s`, strings.Join(columns, ","))
	}
	var cellIndexes []int
	var missing []string
	for _, column := range columns {
		index := slices.Index(h.names, column)
		if index < 0 {
			missing = append(missing, column)
		} else if slices.Contains(h.names[index+1:], column) {
			return nil, fmt.Errorf("column %s appears twice in the header", column)
		}
		cellIndexes = append(cellIndexes, index)
	}
	if len(missing) > 0 {
		return nil, fmt.Errorf("missing column %s", strings.Join(missing, ", "))
	}
	return cellIndexes, nil
}

// checkUnnamedCells reports a value under no header, which usually means that cells have shifted.
func (h header) checkUnnamedCells(cells []string) error {
	for index, cell := range cells {
		if (index >= len(h.names) || h.names[index] == "") && isNotBlank(cell) {
			return fmt.Errorf("cell %d, value %q, has no column header; name the column, or quote a cell that contains %q",
				index+1, cell, h.delimiter)
		}
	}
	return nil
}

// selectCells treats an index past the end of cells as an empty cell.
func selectCells(cells []string, indexes []int) []string {
	selected := make([]string, len(indexes))
	for position, index := range indexes {
		if index < len(cells) {
			selected[position] = cells[index]
		}
	}
	return selected
}

func isNotBlank(cell string) bool {
	return cleanText(cell) != ""
}
