package dataset_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
)

func TestValidateAcceptsFixture(t *testing.T) {
	require.Empty(t, datasettest.NewRows().Validate())
}

func TestValidateReportsInvalidContact(t *testing.T) {
	type contact = dataset.Contact
	cases := []struct {
		name           string
		edit           func(*contact)
		column, reason string
	}{
		{"unknown category", func(c *contact) { c.CategoryID = "zoo" }, "category_id", "unknown id"},
		{"unknown source", func(c *contact) { c.SourceID = "rumor" }, "source_id", "unknown id"},
		{"unknown palika", func(c *contact) { c.PalikaID = "99999" }, "palika_id", "unknown id"},
		{"duplicate id", func(c *contact) { c.ID = "a-police" }, "id", "duplicate id"},
		{"malformed id", func(c *contact) { c.ID = "a b" }, "id", "a-z"},
		{"empty name", func(c *contact) { c.Name = "" }, "name", "required"},
		{"control character", func(c *contact) { c.Name = "a\x00b" }, "name", "control character"},
		{"palika outside district", func(c *contact) { c.ProvinceID, c.DistrictID = "3", "306" }, "district_id", "is in district 405"},
		{"palika without district", func(c *contact) { c.DistrictID = "" }, "district_id", "is in district 405"},
		{"district outside province", func(c *contact) { c.ProvinceID = "3" }, "province_id", "is in province 4"},
		{"district without province", func(c *contact) { c.ProvinceID = "" }, "province_id", "is in province 4"},
		{"ward past ward_count", func(c *contact) { c.WardNo = 34 }, "ward_no", "ward_count 33"},
		{"ward without palika", func(c *contact) { c.PalikaID = "" }, "ward_no", "requires palika_id"},
		{"malformed phone", func(c *contact) { c.Phones = []string{"100", "12345"} }, "phones", `"12345" is not`},
		{"repeated phone", func(c *contact) { c.Phones = []string{"100", "100"} }, "phones", "twice"},
		{"national without phone", func(c *contact) { c.Phones, c.IsNational = nil, true }, "phones", "national contact"},
		{"no channel", func(c *contact) { c.Phones, c.Email, c.Website = nil, "", "" }, "phones", "an email or a website"},
		{"link with another scheme", func(c *contact) { c.Website = "javascript:alert(1)" }, "website", "https://"},
		{"link without scheme", func(c *contact) { c.Website = "example.org" }, "website", "https://"},
		{"two emails", func(c *contact) { c.Email = "a@example.org, b@example.org" }, "email", "one email"},
		{"unknown status", func(c *contact) { c.VerificationStatus = "maybe" }, "verification_status", "one of verified"},
		{
			"Bikram Sambat year", func(c *contact) { c.LastCheckedAt = time.Date(2083, 1, 1, 0, 0, 0, 0, time.UTC) },
			"last_checked_at", "Bikram Sambat",
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			rows := datasettest.NewRows()
			testCase.edit(rows.Contacts[1])

			violations := rows.Validate()

			require.Len(t, violations, 1)
			require.Equal(t, 1, violations[0].RowIndex)
			require.Equal(t, testCase.column, violations[0].Column)
			require.Contains(t, violations[0].Reason, testCase.reason)
		})
	}
}

func TestValidateAcceptsLastWard(t *testing.T) {
	rows := datasettest.NewRows()
	rows.Contacts[1].WardNo = rows.Palikas[0].WardCount
	require.Empty(t, rows.Validate())
}

func TestValidateAcceptsLocalContactWithoutPhone(t *testing.T) {
	rows := datasettest.NewRows()
	rows.Contacts[1].Phones = nil
	require.Empty(t, rows.Validate())
}

func TestValidateRequiresNationalNumber(t *testing.T) {
	rows := datasettest.NewRows()
	rows.Contacts[0].IsNational = false

	violations := rows.Validate()

	require.Len(t, violations, 1)
	require.Equal(t, dataset.WholeTable, violations[0].RowIndex)
}
