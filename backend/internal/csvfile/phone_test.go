package csvfile

import (
	"testing"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
)

func TestParsePhonesReturnsCanonicalForm(t *testing.T) {
	inputsByExpected := map[string][]string{
		"01-4000000":  {"014000000", "01 400 0000", "(01) 4000000", "14000000", "1-4000000", "+977-1-4000000", "+977 (0)1 4000000", "97714000000", "'01-4000000", "01–4000000"},
		"061-400000":  {"061400000", "61400000", "61-400000", "0097761400000", "०६१-४०००००"},
		"011-400000":  {"011400000", "11400000", "+977 11 400000"},
		"9800000000":  {"980-0000000", "+977 9800000000", "(+977) 9800000000", "9779800000000", "9800000000.0", "9,800,000,000"},
		"9770000000":  {"9770000000", "+9779770000000"},
		"1098":        {"१०९८", "1,098"},
		"16600100000": {"1660-01-00000"},
	}
	for expected, inputs := range inputsByExpected {
		for _, input := range inputs {
			t.Run(input, func(t *testing.T) {
				require.Equal(t, []string{expected}, parsePhones(input))
			})
		}
	}
}

func TestParsePhonesDoesNotGuess(t *testing.T) {
	inputs := map[string]string{
		"no area code":          "4000000",
		"truncated mobile":      "98000000",
		"two short codes":       "1144 1155",
		"comma-separated codes": "100,101",
		"evaluated subtraction": "-9799999023",
		"another country":       "+91 9800000000",
		"extension":             "01-4000000 ext 12",
		"range":                 "01-4000000/1",
	}
	for name, input := range inputs {
		t.Run(name, func(t *testing.T) {
			require.False(t, dataset.IsCanonicalPhone(parsePhones(input)[0]))
		})
	}
}
