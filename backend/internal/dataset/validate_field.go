package dataset

import (
	"fmt"
	"net/mail"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
)

// Bikram Sambat runs about 57 years ahead, so its current years fall outside this range.
const (
	minCheckedYear = 1990
	maxCheckedYear = 2059
)

var (
	idPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,99}$`)
	// Alternatives: two landline forms, mobile, short code, toll-free.
	phonePattern = regexp.MustCompile(`^(01-\d{7}|0[1-9]\d-\d{6}|9\d{9}|1\d{2,3}|(1660|1800|1810)\d{7})$`)
)

// IsCanonicalPhone reports whether phone is in one of the stored forms.
func IsCanonicalPhone(phone string) bool {
	return phonePattern.MatchString(phone)
}

// checkField returns the reason why the value of field is invalid, or "".
func checkField(field Field) string {
	text := field.String()
	switch {
	case text == "" && field.Required:
		return "a value is required"
	case text == "":
		return ""
	case strings.ContainsFunc(text, unicode.IsControl):
		return "contains a control character"
	}

	switch field.Kind {
	case KindID:
		if !idPattern.MatchString(text) {
			return "expected at most 100 of a-z, 0-9, - and _, starting with a letter or digit"
		}
	case KindEnum:
		if !slices.Contains(field.EnumValues, text) {
			return "expected one of " + strings.Join(field.EnumValues, ", ")
		}
	case KindURL:
		if !isHTTPURL(text) {
			return "expected one link that starts with http:// or https://"
		}
	case KindEmail:
		if address, err := mail.ParseAddress(text); err != nil || address.Address != text {
			return "expected one email address, such as info@example.org"
		}
	case KindDate:
		if year := field.Pointer.(*time.Time).Year(); year < minCheckedYear || year > maxCheckedYear {
			return fmt.Sprintf("expected a Gregorian (AD) year from %d to %d, not Bikram Sambat", minCheckedYear, maxCheckedYear)
		}
	case KindPhoneList:
		return checkPhones(*field.Pointer.(*[]string))
	case KindText, KindTextList, KindInteger, KindPositiveInteger, KindBoolean:
	}
	return ""
}

func isHTTPURL(text string) bool {
	link, err := url.Parse(text)
	return err == nil && (link.Scheme == "http" || link.Scheme == "https") &&
		link.Hostname() != "" && !strings.Contains(text, " ")
}

func checkPhones(phones []string) string {
	for index, phone := range phones {
		if !IsCanonicalPhone(phone) {
			return fmt.Sprintf("%q is not a landline (01-XXXXXXX or 0XX-XXXXXX), mobile (10 digits from 9), "+
				"short code (3 or 4 digits from 1) or toll-free number (11 digits from 1660, 1800 or 1810); "+
				"separate numbers with %s", phone, ListSeparator)
		}
		if slices.Contains(phones[:index], phone) {
			return fmt.Sprintf("%q is listed twice", phone)
		}
	}
	return ""
}
