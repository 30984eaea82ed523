// Package datasettest builds small valid datasets for tests. Their phone numbers are invented.
package datasettest

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"guhar/backend/internal/dataset"
)

// HospitalCount is the number of contacts in NewRows besides the national one.
const HospitalCount = 19

func newHeader(id string) dataset.RowHeader {
	return dataset.RowHeader{ID: id}
}

// NewRows returns a dataset ordered by ID. Contacts[0] is national; the others come from NewHospital.
func NewRows() *dataset.Dataset {
	rows := &dataset.Dataset{
		Provinces: []*dataset.Province{
			{RowHeader: newHeader("3"), Name: "Bagmati", NameNe: "बागमती", Aliases: []string{"Province 3", "बागमति"}},
			{RowHeader: newHeader("4"), Name: "Gandaki", NameNe: "गण्डकी"},
		},
		Districts: []*dataset.District{
			{RowHeader: newHeader("306"), ProvinceID: "3", Name: "Kathmandu", NameNe: "काठमाडौं"},
			{RowHeader: newHeader("405"), ProvinceID: "4", Name: "Kaski", NameNe: "कास्की"},
		},
		Palikas: []*dataset.Palika{{
			RowHeader: newHeader("40504"), DistrictID: "405", Name: "Pokhara", NameNe: "पोखरा",
			Type: "metropolitan", WardCount: 33, Localities: []string{"Lakeside"},
		}},
		Categories: []*dataset.Category{
			{RowHeader: newHeader("hospital"), Name: "Hospital", NameNe: "अस्पताल", Icon: "hospital-box", SortOrder: 10},
			{RowHeader: newHeader("police"), Name: "Police", NameNe: "प्रहरी", Icon: "police-badge"},
		},
		Sources: []*dataset.Source{{RowHeader: newHeader("registry"), Name: "Registry", Type: "other", URL: "https://example.org/"}},
		Contacts: []*dataset.Contact{{
			RowHeader: newHeader("a-police"), Name: "Police", CategoryID: "police", Phones: []string{"100"},
			SourceID: "registry", VerificationStatus: "verified", LastCheckedAt: checkedAt, IsNational: true, Priority: 1,
		}},
	}
	for number := 1; number <= HospitalCount; number++ {
		rows.Contacts = append(rows.Contacts, NewHospital(number))
	}
	return rows
}

var checkedAt = time.Date(2026, time.March, 4, 0, 0, 0, 0, time.UTC)

// NewHospital returns contact "hospital-NNN", with every optional field set.
func NewHospital(number int) *dataset.Contact {
	return &dataset.Contact{
		RowHeader: newHeader(fmt.Sprintf("hospital-%03d", number)),
		Name:      fmt.Sprintf("Hospital %d", number), NameNe: "अस्पताल",
		CategoryID: "hospital", ProvinceID: "4", DistrictID: "405", PalikaID: "40504", WardNo: 6,
		Phones: []string{"061-400000", "9800000000"}, Email: "info@example.org", Website: "https://example.org/",
		Address: `Lakeside, "Old" Road`, SourceID: "registry", VerificationStatus: "unverified",
		LastCheckedAt: checkedAt, Priority: 200,
	}
}

// GetPublishedAt returns the time that NewSnapshot assigns to version.
func GetPublishedAt(version int) time.Time {
	return time.Date(2026, time.June, 1, version, 0, 0, 0, time.UTC)
}

// NewSnapshot returns rows as the release with the given version.
func NewSnapshot(version int, rows *dataset.Dataset) dataset.Snapshot {
	release := dataset.Release{Version: version, PublishedAt: GetPublishedAt(version), Checksum: rows.Checksum()}
	return dataset.Snapshot{Release: release, Rows: rows}
}

// AssertEqualRows fails t if the datasets differ in anything but UpdatedAt.
func AssertEqualRows(t testing.TB, expected, actual *dataset.Dataset) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, cmpopts.EquateEmpty(), cmpopts.IgnoreFields(dataset.RowHeader{}, "UpdatedAt")); diff != "" {
		t.Fatalf("rows differ (-expected +actual):\n%s", diff)
	}
}
