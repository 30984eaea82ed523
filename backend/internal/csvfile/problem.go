package csvfile

import (
	"fmt"
	"strings"
)

// Problem is one defect in a CSV file. Line is 0 if it concerns the whole file,
// and Column is "" if it concerns no single cell.
type Problem struct {
	Path   string
	Line   int
	Column string
	Value  string
	Reason string
}

func (p Problem) String() string {
	switch {
	case p.Line == 0:
		return fmt.Sprintf("%s: %s", p.Path, p.Reason)
	case p.Column == "":
		return fmt.Sprintf("%s:%d: %s", p.Path, p.Line, p.Reason)
	}
	return fmt.Sprintf("%s:%d: column %s, value %q: %s", p.Path, p.Line, p.Column, p.Value, p.Reason)
}

// InvalidError lists every problem in a directory, by file and line.
type InvalidError struct {
	Problems []Problem
}

func (e *InvalidError) Error() string {
	var message strings.Builder
	fmt.Fprintf(&message, "found %d problem(s) in the CSV files:", len(e.Problems))
	for _, problem := range e.Problems {
		message.WriteString("\n" + problem.String())
	}
	return message.String()
}
