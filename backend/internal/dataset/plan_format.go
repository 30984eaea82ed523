package dataset

import (
	"fmt"
	"strings"
)

// String returns a line of counts for each table that differs, each followed by its rows.
// It omits the rows of a first publish, which are the whole dataset.
func (p Plan) String() string {
	var text strings.Builder
	for _, diff := range p.Tables {
		if len(diff.Added)+len(diff.Changed)+len(diff.Removed) == 0 {
			continue
		}
		fmt.Fprintf(&text, "%s: %d added, %d changed, %d removed\n",
			diff.Table.Name, len(diff.Added), len(diff.Changed), len(diff.Removed))
		if p.previousContactCount > 0 {
			diff.writeRows(&text)
		}
	}
	return text.String()
}

func (d TableDiff) writeRows(text *strings.Builder) {
	for _, row := range d.Added {
		fmt.Fprintf(text, "  + %s\n", describeRow(row))
	}
	for _, change := range d.Changed {
		fmt.Fprintf(text, "  ~ %s\n", describeRow(change.Row))
		for _, field := range change.Fields {
			fmt.Fprintf(text, "      %s: %q -> %q\n", field.Column, field.OldValue, field.NewValue)
		}
	}
	for _, row := range d.Removed {
		fmt.Fprintf(text, "  - %s\n", describeRow(row))
	}
}

func describeRow(row Row) string {
	for _, field := range row.Fields() {
		if field.Column == "name" {
			return fmt.Sprintf("%s (%s)", row.Header().ID, field)
		}
	}
	return row.Header().ID
}
