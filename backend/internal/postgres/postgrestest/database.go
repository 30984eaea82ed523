// Package postgrestest provides temporary databases on the server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"guhar/backend/internal/postgres"
)

func buildURL(t testing.TB, databaseName string) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), postgres.DefaultURL))
	if err != nil {
		t.Fatal("DATABASE_URL is not a URL")
	}
	address.Path = "/" + databaseName
	return address.String()
}

// NewURL returns the address of a database that does not exist yet, and drops it when t ends.
func NewURL(t testing.TB) string {
	t.Helper()
	name := "guhar_test_" + strings.ToLower(rand.Text())
	maintenanceURL := buildURL(t, "postgres")
	t.Cleanup(func() { ExecuteSQL(t, maintenanceURL, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return buildURL(t, name)
}

// OpenStore returns a Store for databaseURL, which it closes when t ends.
func OpenStore(t testing.TB, databaseURL string) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// NewStore returns a Store for a new migrated database, and that database's address.
func NewStore(t testing.TB) (*postgres.Store, string) {
	t.Helper()
	databaseURL := NewURL(t)
	store := OpenStore(t, databaseURL)
	require.NoError(t, store.CreateDatabase(t.Context()))
	require.NoError(t, store.Migrate())
	return store, databaseURL
}

// ExecuteSQL runs sql on its own connection. It may be called from a cleanup function.
func ExecuteSQL(t testing.TB, databaseURL, sql string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	require.NoError(t, err)
}
