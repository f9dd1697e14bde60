package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"letterlark/server/migrations"
)

// Migrate applies the migrations that the database lacks.
func Migrate(databaseURL string) error {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	database := stdlib.OpenDB(*config.ConnConfig)
	defer database.Close()
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return err
	}

	databaseName := config.ConnConfig.Database
	config.ConnConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	isCreatedConcurrently := hasErrorCode(err, pgerrcode.DuplicateDatabase) || hasErrorCode(err, pgerrcode.UniqueViolation)
	if err != nil && !isCreatedConcurrently {
		return fmt.Errorf("create database %q: %w", databaseName, err)
	}
	return nil
}

func hasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}
