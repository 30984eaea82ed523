package httpapi

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset/datasettest"
)

func TestEmptyDatabaseGets503(t *testing.T) {
	api := newEmptyAPI(t, slog.New(slog.DiscardHandler))
	api.cache.Refresh(t.Context())

	for _, target := range []string{"/dataset/meta", "/dataset/changes", "/health"} {
		response := api.sendGet(target)

		require.Equal(t, http.StatusServiceUnavailable, response.Code, target)
		require.Contains(t, response.Body.String(), "no release is published")
	}
}

func TestOutageBeforeFirstLoadGets503(t *testing.T) {
	api := newEmptyAPI(t, slog.New(slog.DiscardHandler))
	api.proxy.StartOutage()
	api.publishRows(1, datasettest.NewRows())

	response := api.sendGet("/dataset/meta")

	require.Equal(t, http.StatusServiceUnavailable, response.Code)
	require.Contains(t, response.Body.String(), "database is unavailable")
}

func newAPIInOutage(t *testing.T) *testAPI {
	t.Helper()
	api := newAPI(t)
	api.proxy.StartOutage()
	require.Eventually(t, func() bool {
		api.cache.Refresh(t.Context())
		return !getJSON[Health](api, "/health").DatabaseReachable
	}, 10*time.Second, 10*time.Millisecond)
	return api
}

func TestOutageIsAnsweredFromCache(t *testing.T) {
	api := newAPIInOutage(t)

	require.Equal(t, 1, getJSON[DatasetChanges](api, buildChangesPath(datasettest.GetPublishedAt(1))).BaseVersion)
}

func TestReleasePublishedDuringOutageIsLoadedAfterIt(t *testing.T) {
	api := newAPIInOutage(t)
	api.publishRows(2, datasettest.NewRows())

	api.proxy.EndOutage()
	api.cache.Refresh(t.Context())

	require.Equal(t, Health{Version: 2, DatabaseReachable: true}, getJSON[Health](api, "/health"))
}

func TestRepeatedRefreshErrorIsLoggedOnce(t *testing.T) {
	var output strings.Builder
	api := newEmptyAPI(t, slog.New(slog.NewTextHandler(&output, nil)))

	for range 3 {
		api.cache.Refresh(t.Context())
	}

	require.Equal(t, 1, strings.Count(output.String(), "refresh failed"))
}

func TestSinceValuesOfOneBaseShareOneEncoding(t *testing.T) {
	api := newAPI(t)
	since := datasettest.GetPublishedAt(1)
	first, err := api.cache.current.Load().getChanges(since)
	require.NoError(t, err)

	api.cache.Refresh(t.Context())
	second, err := api.cache.current.Load().getChanges(since.Add(time.Minute))

	require.NoError(t, err)
	require.Same(t, first, second)
}

func TestDeltaCacheIsBounded(t *testing.T) {
	api := newAPI(t)
	for version := 2; version <= maxCachedDeltas+4; version++ {
		api.publishRows(version, datasettest.NewRows())
	}

	for minutes := range 2000 {
		api.sendGet(buildChangesPath(datasettest.GetPublishedAt(0).Add(time.Duration(minutes) * time.Minute)))
	}

	require.Equal(t, maxCachedDeltas, api.cache.current.Load().deltas.Len())
}
