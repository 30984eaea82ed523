package csvfile_test

import (
	"encoding/csv"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/dataset/datasettest"
)

// rewriteRecords returns an edit that passes each record through editRecord and joins it with delimiter.
func rewriteRecords(t *testing.T, delimiter rune, editRecord func([]string) []string) func(string) string {
	return func(text string) string {
		records, err := csv.NewReader(strings.NewReader(text)).ReadAll()
		require.NoError(t, err)
		for index, record := range records {
			records[index] = editRecord(record)
		}
		var output strings.Builder
		writer := csv.NewWriter(&output)
		writer.Comma = delimiter
		require.NoError(t, writer.WriteAll(records))
		return output.String()
	}
}

func TestReadRowsGivesSameDatasetForSpreadsheetVariants(t *testing.T) {
	edits := map[string]func(string) string{
		"byte-order mark": func(text string) string { return "\ufeff" + text },
		"UTF-16": func(text string) string {
			encoded, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
			require.NoError(t, err)
			return encoded
		},
		"CRLF":              strings.NewReplacer("\n", "\r\n").Replace,
		"CR":                strings.NewReplacer("\n", "\r").Replace,
		"empty rows":        strings.NewReplacer("\n", "\n\n, ,,\n").Replace,
		"title rows":        func(text string) string { return "Contacts,,\nChecked in March\n\n" + text },
		"semicolons":        rewriteRecords(t, ';', slices.Clone),
		"tabs":              rewriteRecords(t, '\t', slices.Clone),
		"reordered columns": rewriteRecords(t, ',', func(cells []string) []string { slices.Reverse(cells); return cells }),
		"additional column": rewriteRecords(t, ',', func(cells []string) []string { return append(cells, "notes") }),
		"recased headers":   replaceFirst("id,name,name_ne", "ID, Name ,Name NE"),
		"padded cell":       replaceFirst(",Hospital 1,", ",\u00a0 Hospital  1\u200b ,"),
		"TRUE":              replaceFirst(",true,", ",TRUE,"),
		"capitalized enum":  replaceFirst(",verified,", ",Verified,"),
		"Nepali digits":     replaceFirst("40504,6,061-400000", "४०५०४,६,०६१-४०००००"),
		"formatted numbers": replaceFirst("40504,6,", `"40,504",6.0,`),
		"date with time":    replaceFirst("2026-03-04", "2026-03-04 00:00:00"),
		"month name":        replaceFirst("2026-03-04", "4 Mar 2026"),
		"padded list":       replaceFirst("400000|9800000000", "400000 | 9800000000 |"),
	}
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			rows, err := csvfile.ReadRows(writeEditedFixture(t, edit))

			require.NoError(t, err)
			datasettest.AssertEqualRows(t, datasettest.NewRows(), rows)
		})
	}
}

func TestReadRowsNamesCause(t *testing.T) {
	cases := []struct{ name, old, replacement, expected string }{
		{"scientific notation", ",100,", ",9.86E+09,", `contacts.csv:2: column phones, value "9.86E+09": scientific notation`},
		{"ambiguous date", "2026-03-04", "03/04/2026", `contacts.csv:2: column last_checked_at, value "03/04/2026": the order of day`},
		{"date serial", "2026-03-04", "46085", "a date formatted as a number"},
		{"impossible date", "2026-03-04", "2026-02-30", "expected a date as YYYY-MM-DD"},
		{"missing column", ",phones,", ",telephone,", "contacts.csv:1: missing column phones"},
		{"repeated column", ",priority", ",priority,Name", "column name appears twice"},
		{"spreadsheet error", ",Police,", ",#NAME?,", "spreadsheet error"},
		{"legacy encoding", ",Police,", ",Polic\xe9,", "not UTF-8"},
		{"lost Nepali letters", "अस्पताल", "???????", `replaced by "?"`},
		{"misdecoded Nepali letters", "अस्पताल", "à¤…à¤¸", "Windows-1252"},
		{"unquoted comma", ",Police,", ",Police, Nepal,", "contacts.csv:2: cell 18"},
		{"bare quote", ",Police,", `,The "Police",`, "contacts.csv:2: bare \""},
		{"ward zero", "40504,6,", "40504,0,", "at least 1"},
		{"integer overflow", ",true,1", ",true,99999999999", "whole number"},
		{"empty boolean", ",false,", ",,", `column is_national, value "": a value is required`},
		{"unknown id", ",police,", ",Zoo,", `contacts.csv:2: column category_id, value "Zoo": unknown id`},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			problems := readProblems(t, writeEditedFixture(t, replaceFirst(testCase.old, testCase.replacement)))

			require.Len(t, problems, 1)
			require.Contains(t, problems[0].String(), testCase.expected)
		})
	}
}

func TestReadRowsReportsEveryBadRowByPhysicalLine(t *testing.T) {
	directory := writeEditedFixture(t, strings.NewReplacer(
		"id,name,", "Title\n\nid,name,",
		",Hospital 1,", ",\"Hospital\n1\",",
		",Hospital 2,", `,Hospital "2",`,
		",Hospital 3,", ",,",
		"hospital-005", "hospital-004",
	).Replace)

	var lines []int
	for _, problem := range readProblems(t, directory) {
		lines = append(lines, problem.Line)
	}

	require.Equal(t, []int{7, 8, 10}, lines)
}

func TestReadRowsReportsMissingFileWithoutReferencesToIt(t *testing.T) {
	directory := writeFixture(t)
	require.NoError(t, os.Remove(filepath.Join(directory, "sources.csv")))

	problems := readProblems(t, directory)

	require.Len(t, problems, 1)
	require.Contains(t, problems[0].String(), "sources.csv: cannot open")
}

func TestReadRowsRefusesFilePastSizeLimit(t *testing.T) {
	directory := writeFixture(t)
	require.NoError(t, os.Truncate(filepath.Join(directory, "contacts.csv"), csvfile.MaxFileSize+1))

	require.Contains(t, readProblems(t, directory)[0].Reason, "size limit of 32 MiB")
}

func TestReadRowsRefusesEmptyFile(t *testing.T) {
	directory := writeEditedFixture(t, func(string) string { return "" })

	require.Contains(t, readProblems(t, directory)[0].Reason, "no header row")
}
