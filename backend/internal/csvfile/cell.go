package csvfile

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"guhar/backend/internal/dataset"
)

// escapedPrefixes are the characters that start a spreadsheet formula, and the escape character itself.
const escapedPrefixes = "=+-@'"

var (
	scientificPattern       = regexp.MustCompile(`^\d(?:[.,]\d+)?[eE]\+\d+$`)
	formattedIntegerPattern = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.0{1,2})?$`)
	spreadsheetErrorPattern = regexp.MustCompile(`^#(N/A|(REF|VALUE|DIV/0|NUM|NULL|ERROR)!|NAME\?|#+)$`)
	ambiguousDatePattern    = regexp.MustCompile(`^\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}\b`)
	midnightPattern         = regexp.MustCompile(`[ T]0?0:00(:00(\.0+)?)?Z?$`)

	dateLayouts = []string{
		"2006-1-2", "2006/1/2", "2006.1.2",
		"2 Jan 2006", "2-Jan-2006", "2 January 2006", "Jan 2, 2006", "January 2, 2006",
	}
)

// escapeCell prefixes an apostrophe to text that a spreadsheet would evaluate. unescapeCell reverses it.
func escapeCell(text string) string {
	if strings.IndexAny(text, escapedPrefixes) == 0 {
		return "'" + text
	}
	return text
}

func unescapeCell(text string) string {
	if rest, found := strings.CutPrefix(text, "'"); found && strings.IndexAny(rest, escapedPrefixes) == 0 {
		return rest
	}
	return text
}

// cleanText trims and collapses white space, drops invisible marks and applies NFC.
// It keeps the zero-width joiner and non-joiner, which Devanagari spelling uses.
func cleanText(text string) string {
	visible := strings.Map(func(r rune) rune {
		if r >= utf8.RuneSelf && r != '\u200c' && r != '\u200d' && unicode.Is(unicode.Cf, r) {
			return -1
		}
		return r
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// normalizeName maps a header or an enum value, such as "Ward No", to its stored form, "ward_no".
func normalizeName(text string) string {
	return strings.ReplaceAll(strings.ReplaceAll(strings.ToLower(cleanText(text)), " ", "_"), "-", "_")
}

// normalizeNumber converts Nepali digits and dashes to ASCII and removes a spreadsheet's
// number formatting: a leading apostrophe, group separators and zero decimals.
func normalizeNumber(text string) string {
	text = strings.Map(func(r rune) rune {
		switch {
		case r >= '०' && r <= '९':
			return '0' + r - '०'
		case r >= utf8.RuneSelf && unicode.Is(unicode.Dash, r):
			return '-'
		}
		return r
	}, strings.TrimPrefix(text, "'"))
	if strings.ContainsAny(text, ",.") {
		if match := formattedIntegerPattern.FindStringSubmatch(text); match != nil {
			return strings.ReplaceAll(match[1], ",", "")
		}
	}
	return text
}

// parseCell stores the value of cell in field. It reports only text that cannot be converted;
// Dataset.Validate checks the converted value.
func parseCell(cell string, field dataset.Field) error {
	text := unescapeCell(cleanText(cell))
	if text == "" {
		if field.Required {
			return errors.New("a value is required")
		}
		return nil
	}
	if err := checkDataLoss(text); err != nil {
		return err
	}

	var err error
	switch field.Kind {
	case dataset.KindID:
		*field.Pointer.(*string) = strings.ToLower(normalizeNumber(text))
	case dataset.KindEnum:
		*field.Pointer.(*string) = normalizeName(text)
	case dataset.KindText, dataset.KindURL, dataset.KindEmail:
		*field.Pointer.(*string) = text
	case dataset.KindInteger:
		*field.Pointer.(*int), err = parseInteger(text, 0)
	case dataset.KindPositiveInteger:
		*field.Pointer.(*int), err = parseInteger(text, 1)
	case dataset.KindBoolean:
		*field.Pointer.(*bool), err = parseBoolean(text)
	case dataset.KindDate:
		*field.Pointer.(*time.Time), err = parseDate(text)
	case dataset.KindTextList:
		*field.Pointer.(*[]string) = splitList(text)
	case dataset.KindPhoneList:
		*field.Pointer.(*[]string) = parsePhones(text)
	}
	return err
}

// checkDataLoss reports text whose original value was destroyed when the file was saved.
func checkDataLoss(text string) error {
	switch {
	case strings.ContainsRune(text, utf8.RuneError):
		return errors.New(`the text is not UTF-8; save the file as "CSV UTF-8"`)
	case strings.Contains(text, "??"):
		return errors.New(`the Nepali letters were replaced by "?"; restore the file and save it as "CSV UTF-8"`)
	case strings.Contains(text, "à¤"):
		return errors.New("the Nepali letters were decoded as Windows-1252; restore the file and import it as UTF-8")
	case scientificPattern.MatchString(text):
		return errors.New("scientific notation can hide digits; format the column as Text and enter the number again")
	case spreadsheetErrorPattern.MatchString(text):
		return errors.New("this is a spreadsheet error; format the column as Text and enter the value again")
	}
	return nil
}

func parseInteger(text string, minimum int) (int, error) {
	value, err := strconv.ParseInt(normalizeNumber(text), 10, 32)
	if err != nil || int(value) < minimum {
		return 0, errors.New("expected a whole number of at least " + strconv.Itoa(minimum))
	}
	return int(value), nil
}

func parseBoolean(text string) (bool, error) {
	switch strings.ToLower(normalizeNumber(text)) {
	case "true", "yes", "1":
		return true, nil
	case "false", "no", "0":
		return false, nil
	}
	return false, errors.New("expected true or false")
}

func parseDate(text string) (time.Time, error) {
	text = midnightPattern.ReplaceAllString(normalizeNumber(text), "")
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date, nil
		}
	}
	if ambiguousDatePattern.MatchString(text) {
		return time.Time{}, errors.New("the order of day and month is ambiguous; format the column as YYYY-MM-DD")
	}
	if _, err := strconv.Atoi(text); err == nil {
		return time.Time{}, errors.New("this is a date formatted as a number; format the column as YYYY-MM-DD")
	}
	return time.Time{}, errors.New("expected a date as YYYY-MM-DD")
}

func splitList(text string) []string {
	var elements []string
	for element := range strings.SplitSeq(text, dataset.ListSeparator) {
		if element = strings.TrimSpace(element); element != "" {
			elements = append(elements, element)
		}
	}
	return elements
}

func parsePhones(text string) []string {
	phones := splitList(text)
	for index, phone := range phones {
		phones[index] = normalizePhone(normalizeNumber(phone))
	}
	return phones
}
