package dataset

import (
	"fmt"
	"slices"
)

// WholeTable is the RowIndex of a Violation that concerns no single row.
const WholeTable = -1

// Violation is one broken rule, located by table, row index and column.
type Violation struct {
	Table    string
	RowIndex int
	Column   string
	Reason   string
	// SearchedTable is set if the violation is a row's absence from that table.
	SearchedTable string
}

// Validate returns every violation in d.
func (d *Dataset) Validate() []Violation {
	v := &validator{
		districts: indexByID(d.Districts),
		palikas:   indexByID(d.Palikas),
		rowsByID:  map[string]map[string]Row{},
	}
	for _, table := range d.Tables() {
		v.checkTable(table)
	}
	for index, contact := range d.Contacts {
		report := v.newReporter(TableContacts, index)
		v.checkArea(contact, report)
		checkChannels(contact, report)
	}
	if !slices.ContainsFunc(d.Contacts, func(contact *Contact) bool { return contact.IsNational }) {
		v.violations = append(v.violations, Violation{
			Table: TableContacts, RowIndex: WholeTable, Column: "is_national", SearchedTable: TableContacts,
			Reason: "no contact is a national number; at least one needs is_national true",
		})
	}
	return v.violations
}

var referencedTables = map[string]string{
	"province_id": TableProvinces,
	"district_id": TableDistricts,
	"palika_id":   TablePalikas,
	"category_id": TableCategories,
	"source_id":   TableSources,
}

type validator struct {
	districts map[string]*District
	palikas   map[string]*Palika
	// rowsByID holds the tables checked so far, by table name.
	rowsByID   map[string]map[string]Row
	violations []Violation
}

// reporter records a violation in a column of one row.
type reporter func(column, reason string)

func (v *validator) newReporter(table string, rowIndex int) reporter {
	return func(column, reason string) {
		v.violations = append(v.violations, Violation{Table: table, RowIndex: rowIndex, Column: column, Reason: reason})
	}
}

func (v *validator) checkTable(table Table) {
	rows := table.Rows()
	seen := make(map[string]Row, len(rows))
	for index, row := range rows {
		report := v.newReporter(table.Name, index)
		for _, field := range row.Fields() {
			if reason := checkField(field); reason != "" {
				report(field.Column, reason)
			} else {
				v.checkReference(table.Name, index, field)
			}
		}
		id := row.Header().ID
		if id != "" && seen[id] != nil {
			report("id", "duplicate id")
		}
		seen[id] = row
	}
	v.rowsByID[table.Name] = seen
}

func (v *validator) checkReference(table string, rowIndex int, field Field) {
	target, isReference := referencedTables[field.Column]
	if isReference && field.String() != "" && v.rowsByID[target][field.String()] == nil {
		v.violations = append(v.violations, Violation{
			Table: table, RowIndex: rowIndex, Column: field.Column, SearchedTable: target,
			Reason: "unknown id: not in " + target,
		})
	}
}

// checkArea checks that each area level of contact implies the level above it.
func (v *validator) checkArea(contact *Contact, report reporter) {
	if district := v.districts[contact.DistrictID]; district != nil && district.ProvinceID != contact.ProvinceID {
		report("province_id", fmt.Sprintf("district %s (%s) is in province %s", district.ID, district.Name, district.ProvinceID))
	}
	if contact.WardNo != 0 && contact.PalikaID == "" {
		report("ward_no", "a ward requires palika_id")
	}
	palika := v.palikas[contact.PalikaID]
	if palika == nil {
		return
	}
	if palika.DistrictID != contact.DistrictID {
		report("district_id", fmt.Sprintf("palika %s (%s) is in district %s", palika.ID, palika.Name, palika.DistrictID))
	}
	// A WardCount of 0 is reported on the palika's own row.
	if palika.WardCount > 0 && contact.WardNo > palika.WardCount {
		report("ward_no", fmt.Sprintf("palika %s (%s) has ward_count %d", palika.ID, palika.Name, palika.WardCount))
	}
}

func checkChannels(contact *Contact, report reporter) {
	switch {
	case len(contact.Phones) > 0:
	case contact.IsNational:
		report("phones", "a national contact requires a phone")
	case contact.Email == "" && contact.Website == "":
		report("phones", "a contact requires a phone, an email or a website")
	}
}
