package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/importer"
)

// UploadImport implements POST /imports.
func (s *Server) UploadImport(ctx context.Context, request contract.UploadImportRequestObject) (contract.UploadImportResponseObject, error) {
	content, err := openUploadedFile(request.Body)
	if err != nil {
		return nil, err
	}
	file, err := s.Imports.StoreFile(ctx, getArtistID(ctx), content)
	if err != nil {
		return nil, err
	}
	return contract.UploadImport201JSONResponse{
		ID:       file.ID,
		RowCount: file.RowCount,
		Columns:  mapSlice(file.Columns, encodeImportColumn),
	}, nil
}

// PreviewImport implements POST /imports/{id}/preview.
func (s *Server) PreviewImport(ctx context.Context, request contract.PreviewImportRequestObject) (contract.PreviewImportResponseObject, error) {
	report, err := s.Imports.PreviewFile(ctx, getArtistID(ctx), request.ID, decodeImportOptions(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.PreviewImport200JSONResponse(encodeImportReport(report)), nil
}

// CommitImport implements POST /imports/{id}/commit.
func (s *Server) CommitImport(ctx context.Context, request contract.CommitImportRequestObject) (contract.CommitImportResponseObject, error) {
	report, err := s.Imports.CommitFile(ctx, getArtistID(ctx), request.ID, decodeImportOptions(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.CommitImport200JSONResponse(encodeImportReport(report)), nil
}

func decodeImportOptions(options contract.ImportOptions) importer.Options {
	return importer.Options{
		Fields:        mapSlice(options.Fields, func(field contract.ImportField) importer.Field { return importer.Field(field) }),
		DateOrder:     importer.DateOrder(getOrDefault(options.DateOrder, "")),
		CallingCode:   getOrDefault(options.CallingCode, 0),
		SendReminders: getOrDefault(options.SendReminders, false),
	}
}

func encodeImportColumn(column importer.Column) contract.ImportColumn {
	return contract.ImportColumn{
		Header:         column.Header,
		Samples:        column.Samples,
		SuggestedField: contract.ImportField(column.SuggestedField),
	}
}

func encodeImportReport(report importer.Report) contract.ImportReport {
	return contract.ImportReport{
		AmbiguousDate:       report.AmbiguousDate,
		NationalPhoneNumber: report.NationalPhoneNumber,
		NewClientCount:      report.NewClientCount,
		NewBookingCount:     report.NewBookingCount,
		DuplicateRowCount:   report.DuplicateRowCount,
		PastBookingCount:    report.PastBookingCount,
		ErrorCount:          report.ErrorCount,
		Errors: mapSlice(report.Errors, func(rowError importer.RowError) contract.ImportRowError {
			return contract.ImportRowError{RowNumber: rowError.RowNumber, Message: rowError.Message}
		}),
		SampleRows: mapSlice(report.SampleEntries, encodeImportRow),
	}
}

func encodeImportRow(entry importer.Entry) contract.ImportRow {
	row := contract.ImportRow{
		RowNumber: entry.RowNumber,
		Name:      entry.Client.Name,
		Email:     entry.Client.Email,
		Phone:     entry.Client.WhatsappNumber,
	}
	if entry.Booking != nil {
		row.StartAt, row.EndAt = &entry.Booking.StartAt, &entry.Booking.EndAt
		row.PriceMinor, row.DepositMinor = entry.Booking.PriceMinor, entry.Booking.DepositMinor
	}
	return row
}
