package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"guhar/backend/internal/dataset"
)

func convertMeta(changes dataset.Changes) DatasetMeta {
	return DatasetMeta{
		Version:      changes.Release.Version,
		PublishedAt:  changes.Release.PublishedAt,
		ContactCount: changes.ContactCount,
	}
}

func convertChanges(changes dataset.Changes) DatasetChanges {
	return DatasetChanges{
		Meta:        convertMeta(changes),
		BaseVersion: changes.BaseVersion,
		Provinces:   convertRows(changes.Rows.Provinces, convertProvince),
		Districts:   convertRows(changes.Rows.Districts, convertDistrict),
		Palikas:     convertRows(changes.Rows.Palikas, convertPalika),
		Categories:  convertRows(changes.Rows.Categories, convertCategory),
		Sources:     convertRows(changes.Rows.Sources, convertSource),
		Contacts:    convertRows(changes.Rows.Contacts, convertContact),
	}
}

func convertRows[From, To any](rows []From, convert func(From) To) []To {
	result := make([]To, len(rows))
	for index, row := range rows {
		result[index] = convert(row)
	}
	return result
}

// convertList returns a slice that encodes as [], not null, when list is nil.
func convertList(list []string) []string {
	if list == nil {
		return []string{}
	}
	return list
}

func convertProvince(row *dataset.Province) Province {
	return Province{
		ID:        row.ID,
		Name:      row.Name,
		NameNe:    row.NameNe,
		Aliases:   convertList(row.Aliases),
		UpdatedAt: row.UpdatedAt,
		Deleted:   row.Deleted,
	}
}

func convertDistrict(row *dataset.District) District {
	return District{
		ID:         row.ID,
		ProvinceID: row.ProvinceID,
		Name:       row.Name,
		NameNe:     row.NameNe,
		Aliases:    convertList(row.Aliases),
		UpdatedAt:  row.UpdatedAt,
		Deleted:    row.Deleted,
	}
}

func convertPalika(row *dataset.Palika) Palika {
	return Palika{
		ID:         row.ID,
		DistrictID: row.DistrictID,
		Name:       row.Name,
		NameNe:     row.NameNe,
		Type:       PalikaType(row.Type),
		WardCount:  row.WardCount,
		Aliases:    convertList(row.Aliases),
		Localities: convertList(row.Localities),
		UpdatedAt:  row.UpdatedAt,
		Deleted:    row.Deleted,
	}
}

func convertCategory(row *dataset.Category) Category {
	return Category{
		ID:        row.ID,
		Name:      row.Name,
		NameNe:    row.NameNe,
		Icon:      row.Icon,
		SortOrder: row.SortOrder,
		Aliases:   convertList(row.Aliases),
		UpdatedAt: row.UpdatedAt,
		Deleted:   row.Deleted,
	}
}

func convertSource(row *dataset.Source) Source {
	return Source{
		ID:              row.ID,
		Name:            row.Name,
		Type:            SourceType(row.Type),
		URL:             row.URL,
		IsOfficialIndex: row.IsOfficialIndex,
		CopyURL:         row.CopyURL,
		License:         row.License,
		UpdatedAt:       row.UpdatedAt,
		Deleted:         row.Deleted,
	}
}

func convertContact(row *dataset.Contact) PublicContact {
	return PublicContact{
		ID:                 row.ID,
		Name:               row.Name,
		NameNe:             row.NameNe,
		CategoryID:         row.CategoryID,
		ProvinceID:         row.ProvinceID,
		DistrictID:         row.DistrictID,
		PalikaID:           row.PalikaID,
		WardNo:             row.WardNo,
		Phones:             convertList(row.Phones),
		Email:              row.Email,
		Website:            row.Website,
		Address:            row.Address,
		SourceID:           row.SourceID,
		VerificationStatus: PublicContactVerificationStatus(row.VerificationStatus),
		LastCheckedAt:      types.Date{Time: row.LastCheckedAt},
		IsNational:         row.IsNational,
		Priority:           row.Priority,
		UpdatedAt:          row.UpdatedAt,
		Deleted:            row.Deleted,
	}
}
