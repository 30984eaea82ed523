package dataset

import (
	"fmt"
	"strconv"
	"strings"
	"time"
)

// ListSeparator joins the elements of a list in its text form.
const ListSeparator = "|"

// Kind selects the rules that parse and validate a field.
type Kind int

// Each kind has one Go type, which Field.Pointer points to.
const (
	KindID              Kind = iota // string
	KindText                        // string
	KindEnum                        // string
	KindURL                         // string
	KindEmail                       // string
	KindInteger                     // int
	KindPositiveInteger             // int; 0 means absent
	KindBoolean                     // bool
	KindDate                        // time.Time at midnight UTC
	KindTextList                    // []string
	KindPhoneList                   // []string
)

// Field binds a column, named alike in CSV and PostgreSQL, to a struct field of one row.
// An absent optional field holds its type's zero value.
type Field struct {
	Column     string
	Kind       Kind
	Required   bool
	EnumValues []string
	Pointer    any
}

func requiredField(column string, kind Kind, pointer any) Field {
	return Field{Column: column, Kind: kind, Required: true, Pointer: pointer}
}

func optionalField(column string, kind Kind, pointer any) Field {
	return Field{Column: column, Kind: kind, Pointer: pointer}
}

func enumField(column string, pointer *string, values ...string) Field {
	return Field{Column: column, Kind: KindEnum, Required: true, EnumValues: values, Pointer: pointer}
}

// String returns the canonical text form of the value, or "" if the value is absent.
// Checksums are computed from this form, so changing it invalidates every release.json.
func (f Field) String() string {
	switch value := f.Pointer.(type) {
	case *string:
		return *value
	case *[]string:
		return strings.Join(*value, ListSeparator)
	case *bool:
		return strconv.FormatBool(*value)
	case *int:
		if f.Kind == KindPositiveInteger && *value == 0 {
			return ""
		}
		return strconv.Itoa(*value)
	case *time.Time:
		return value.Format(time.DateOnly)
	default:
		panic(fmt.Sprintf("column %s has unsupported type %T", f.Column, f.Pointer))
	}
}

// FormatRow returns the canonical text form of each field of row, in column order.
func FormatRow(row Row) []string {
	fields := row.Fields()
	values := make([]string, len(fields))
	for index, field := range fields {
		values[index] = field.String()
	}
	return values
}
