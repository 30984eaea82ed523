package dataset

import "time"

// Province is one of Nepal's seven provinces.
type Province struct {
	RowHeader
	Name    string
	NameNe  string
	Aliases []string
}

// Fields implements Row.
func (p *Province) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &p.ID),
		requiredField("name", KindText, &p.Name),
		requiredField("name_ne", KindText, &p.NameNe),
		optionalField("aliases", KindTextList, &p.Aliases),
	}
}

// District is a subdivision of a province.
type District struct {
	RowHeader
	ProvinceID string
	Name       string
	NameNe     string
	Aliases    []string
}

// Fields implements Row.
func (d *District) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &d.ID),
		requiredField("province_id", KindID, &d.ProvinceID),
		requiredField("name", KindText, &d.Name),
		requiredField("name_ne", KindText, &d.NameNe),
		optionalField("aliases", KindTextList, &d.Aliases),
	}
}

// Palika is a local government: a municipality of any type.
type Palika struct {
	RowHeader
	DistrictID string
	Name       string
	NameNe     string
	Type       string
	WardCount  int
	Aliases    []string
	Localities []string
}

// Fields implements Row.
func (p *Palika) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &p.ID),
		requiredField("district_id", KindID, &p.DistrictID),
		requiredField("name", KindText, &p.Name),
		requiredField("name_ne", KindText, &p.NameNe),
		enumField("type", &p.Type, "metropolitan", "submetropolitan", "municipality", "rural_municipality"),
		requiredField("ward_count", KindPositiveInteger, &p.WardCount),
		optionalField("aliases", KindTextList, &p.Aliases),
		optionalField("localities", KindTextList, &p.Localities),
	}
}

// Category is a type of service, such as police or hospital.
type Category struct {
	RowHeader
	Name      string
	NameNe    string
	Icon      string
	SortOrder int
	Aliases   []string
}

// Fields implements Row.
func (c *Category) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &c.ID),
		requiredField("name", KindText, &c.Name),
		requiredField("name_ne", KindText, &c.NameNe),
		requiredField("icon", KindID, &c.Icon),
		requiredField("sort_order", KindInteger, &c.SortOrder),
		optionalField("aliases", KindTextList, &c.Aliases),
	}
}

// Source is a publication that contacts were compiled from.
type Source struct {
	RowHeader
	Name            string
	Type            string
	URL             string
	IsOfficialIndex bool
	CopyURL         string
	License         string
}

// Fields implements Row.
func (s *Source) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &s.ID),
		requiredField("name", KindText, &s.Name),
		enumField("type", &s.Type, "official_website", "government_notice", "public_directory", "other"),
		optionalField("url", KindURL, &s.URL),
		requiredField("is_official_index", KindBoolean, &s.IsOfficialIndex),
		optionalField("copy_url", KindURL, &s.CopyURL),
		optionalField("license", KindText, &s.License),
	}
}

// Contact is a public service. The first element of Phones is its primary number.
type Contact struct {
	RowHeader
	Name               string
	NameNe             string
	CategoryID         string
	ProvinceID         string
	DistrictID         string
	PalikaID           string
	WardNo             int
	Phones             []string
	Email              string
	Website            string
	Address            string
	SourceID           string
	VerificationStatus string
	LastCheckedAt      time.Time
	IsNational         bool
	Priority           int
}

// Fields implements Row.
func (c *Contact) Fields() []Field {
	return []Field{
		requiredField("id", KindID, &c.ID),
		requiredField("name", KindText, &c.Name),
		optionalField("name_ne", KindText, &c.NameNe),
		requiredField("category_id", KindID, &c.CategoryID),
		optionalField("province_id", KindID, &c.ProvinceID),
		optionalField("district_id", KindID, &c.DistrictID),
		optionalField("palika_id", KindID, &c.PalikaID),
		optionalField("ward_no", KindPositiveInteger, &c.WardNo),
		optionalField("phones", KindPhoneList, &c.Phones),
		optionalField("email", KindEmail, &c.Email),
		optionalField("website", KindURL, &c.Website),
		optionalField("address", KindText, &c.Address),
		requiredField("source_id", KindID, &c.SourceID),
		enumField("verification_status", &c.VerificationStatus, "verified", "unverified", "outdated"),
		requiredField("last_checked_at", KindDate, &c.LastCheckedAt),
		requiredField("is_national", KindBoolean, &c.IsNational),
		requiredField("priority", KindInteger, &c.Priority),
	}
}
