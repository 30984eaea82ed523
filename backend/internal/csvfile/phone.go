package csvfile

import (
	"regexp"
	"strings"

	"guhar/backend/internal/dataset"
)

var (
	// A leading hyphen is excluded: it is the result of "+977-98…" evaluated as a subtraction.
	phoneCharactersPattern = regexp.MustCompile(`^[+(\d][+()\d -]*$`)
	// Without "+" or "00", 977 is a country code only before 8 or 10 more digits: mobiles also start with 977.
	countryCodePattern = regexp.MustCompile(`^(?:\+977|00977)(\d+)$|^977(\d{8}|\d{10})$`)
	// The grouping excludes two short codes in one cell, such as "1144 1155".
	landlineWithoutZeroPattern = regexp.MustCompile(`^[1-9](\d{7}|[ -]\d{7}|\d[ -]\d{6})$`)
	phonePunctuationRemover    = strings.NewReplacer(" ", "", "-", "", "(", "", ")", "")
)

// normalizePhone returns the canonical form of text, or text itself if it has none.
func normalizePhone(text string) string {
	if !phoneCharactersPattern.MatchString(text) {
		return text
	}
	digits := phonePunctuationRemover.Replace(text)
	countryCodeMatch := countryCodePattern.FindStringSubmatch(digits)
	if countryCodeMatch != nil {
		digits = countryCodeMatch[1] + countryCodeMatch[2]
	}
	// There is no area code 098: eight digits from 98 are a truncated mobile.
	if len(digits) == 8 && !strings.HasPrefix(digits, "98") &&
		(countryCodeMatch != nil || landlineWithoutZeroPattern.MatchString(text)) {
		digits = "0" + digits
	}
	if len(digits) == 9 && digits[0] == '0' {
		digits = hyphenateLandline(digits)
	}
	if !dataset.IsCanonicalPhone(digits) {
		return text
	}
	return digits
}

// hyphenateLandline separates the area code: 01 (Kathmandu Valley), otherwise three digits,
// including 010, 011 and 019.
func hyphenateLandline(digits string) string {
	areaCodeLength := 3
	if digits[1] == '1' && !strings.ContainsAny(digits[2:3], "019") {
		areaCodeLength = 2
	}
	return digits[:areaCodeLength] + "-" + digits[areaCodeLength:]
}
