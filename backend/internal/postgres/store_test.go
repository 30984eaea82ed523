package postgres_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/postgres"
	"guhar/backend/internal/postgres/postgrestest"
)

func TestCreateDatabaseAndMigrateKeepExistingData(t *testing.T) {
	store, _ := newPublishedStore(t)

	require.NoError(t, store.CreateDatabase(t.Context()))
	require.NoError(t, store.Migrate())

	assertFixtureIsIntact(t, store)
}

func TestLatestReleaseOfEmptyDatabaseIsNotPublished(t *testing.T) {
	store, _ := postgrestest.NewStore(t)

	_, err := store.LatestRelease(t.Context())

	require.ErrorIs(t, err, dataset.ErrNotPublished)
}

func TestMissingDatabaseErrorNamesFlag(t *testing.T) {
	store := postgrestest.OpenStore(t, postgrestest.NewURL(t))

	require.ErrorContains(t, store.Migrate(), "guhar migrate --create-database")
}

func TestMissingSchemaErrorNamesMigrate(t *testing.T) {
	store := postgrestest.OpenStore(t, postgrestest.NewURL(t))
	require.NoError(t, store.CreateDatabase(t.Context()))

	_, err := store.LoadHistory(t.Context())

	require.ErrorContains(t, err, "run `guhar migrate`")
}

func TestUnreachableServerErrorIsOneLineWithFix(t *testing.T) {
	proxy := postgrestest.NewProxy(t, postgrestest.NewURL(t))
	proxy.StartOutage()

	err := postgrestest.OpenStore(t, proxy.URL).CreateDatabase(t.Context())

	require.ErrorContains(t, err, "start it, or set DATABASE_URL")
	require.NotContains(t, err.Error(), "\n")
}

func TestRefusedRoleErrorOmitsPassword(t *testing.T) {
	address, err := url.Parse(postgrestest.NewURL(t))
	require.NoError(t, err)
	address.User = url.UserPassword("guhar_missing_role", "secret-value")

	err = postgrestest.OpenStore(t, address.String()).CreateDatabase(t.Context())

	require.ErrorContains(t, err, `refused role "guhar_missing_role"`)
	require.NotContains(t, err.Error(), "secret-value")
}

func TestMalformedURLErrorOmitsPassword(t *testing.T) {
	_, err := postgres.Open(t.Context(), "postgres://role:secret-value%zz@localhost:port/guhar")

	require.ErrorContains(t, err, "DATABASE_URL is malformed")
	require.NotContains(t, err.Error(), "secret-value")
}
