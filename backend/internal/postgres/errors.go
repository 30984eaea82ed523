package postgres

import (
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

func getErrorCode(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}

// wrapError prefixes operation to err. It replaces a configuration error, which pgx reports
// once for each address that it tried, with one line that names the fix.
func (s *Store) wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if explanation := explainError(&s.pool.Config().ConnConfig.Config, err); explanation != "" {
		return fmt.Errorf("%s: %s", operation, explanation)
	}
	return fmt.Errorf("%s: %w", operation, err)
}

func explainError(config *pgconn.Config, err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch serverError.Code {
		case pgerrcode.InvalidAuthorizationSpecification, pgerrcode.InvalidPassword:
			return fmt.Sprintf("PostgreSQL refused role %q (%s); create the role, or set DATABASE_URL to "+
				"postgres://ROLE:PASSWORD@HOST:PORT/DATABASE with one that can log in", config.User, serverError.Message)
		case pgerrcode.InvalidCatalogName:
			return serverError.Message + "; run `guhar migrate --create-database`"
		case pgerrcode.UndefinedTable, pgerrcode.UndefinedColumn:
			return fmt.Sprintf("database %q lacks the current schema; run `guhar migrate`", config.Database)
		case pgerrcode.InsufficientPrivilege:
			return fmt.Sprintf("role %q lacks a privilege (%s); grant it (CREATEDB to create a database), "+
				"or set DATABASE_URL to a role that has it", config.User, serverError.Message)
		}
		return ""
	}
	if connectError, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return fmt.Sprintf("cannot connect to PostgreSQL at %s:%d (%s); start it, or set DATABASE_URL to its address",
			config.Host, config.Port, findRootCause(connectError))
	}
	return ""
}

// findRootCause returns the innermost error, following the last of joined errors.
func findRootCause(err error) error {
	if joined, ok := err.(interface{ Unwrap() []error }); ok {
		causes := joined.Unwrap()
		return findRootCause(causes[len(causes)-1])
	}
	if cause := errors.Unwrap(err); cause != nil {
		return findRootCause(cause)
	}
	return err
}
