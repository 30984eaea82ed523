package postgres

import (
	"context"
	"errors"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"guhar/backend/migrations"
)

// maintenanceDatabase exists on every server; CREATE DATABASE needs a connection to another database.
const maintenanceDatabase = "postgres"

// CreateDatabase creates the Store's database if it does not exist.
func (s *Store) CreateDatabase(ctx context.Context) error {
	err := s.pool.Ping(ctx)
	if getErrorCode(err) == pgerrcode.InvalidCatalogName {
		err = createDatabase(ctx, s.pool.Config().ConnConfig)
	}
	return s.wrapError("create database", err)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	// template0 permits UTF8 even if the server's default encoding differs.
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	if code := getErrorCode(err); code == pgerrcode.DuplicateDatabase || code == pgerrcode.UniqueViolation {
		return nil // A concurrent process created it.
	}
	return err
}

// Migrate applies the pending migrations.
func (s *Store) Migrate() error {
	err := s.applyMigrations()
	// database.Error has no Unwrap method.
	if migrationError, ok := errors.AsType[*database.Error](err); ok && migrationError.OrigErr != nil {
		err = migrationError.OrigErr
	}
	return s.wrapError("migrate", err)
}

func (s *Store) applyMigrations() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	db := stdlib.OpenDB(*s.pool.Config().ConnConfig)
	defer db.Close()
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
