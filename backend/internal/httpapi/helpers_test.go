package httpapi

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
	"guhar/backend/internal/postgres"
	"guhar/backend/internal/postgres/postgrestest"
)

// testAPI is the handler on a real database, which its cache reaches through proxy.
type testAPI struct {
	t         *testing.T
	publisher *postgres.Store
	proxy     *postgrestest.Proxy
	cache     *Cache
	handler   http.Handler
}

func newEmptyAPI(t *testing.T, logger *slog.Logger) *testAPI {
	t.Helper()
	publisher, databaseURL := postgrestest.NewStore(t)
	proxy := postgrestest.NewProxy(t, databaseURL)
	cache := NewCache(postgrestest.OpenStore(t, proxy.URL), logger)
	return &testAPI{t: t, publisher: publisher, proxy: proxy, cache: cache, handler: NewHandler(cache, logger)}
}

// newAPI returns an API that serves the fixture as version 1.
func newAPI(t *testing.T) *testAPI {
	t.Helper()
	api := newEmptyAPI(t, slog.New(slog.DiscardHandler))
	api.publishRows(1, datasettest.NewRows())
	return api
}

// publishRows publishes rows and refreshes the cache.
func (a *testAPI) publishRows(version int, rows *dataset.Dataset) {
	a.t.Helper()
	_, err := a.publisher.Publish(a.t.Context(), datasettest.NewSnapshot(version, rows), postgres.PublishOptions{})
	require.NoError(a.t, err)
	a.cache.Refresh(a.t.Context())
}

func (a *testAPI) sendRequest(method, target string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, target, nil)
	request.Header = header
	recorder := httptest.NewRecorder()
	a.handler.ServeHTTP(recorder, request)
	return recorder
}

func (a *testAPI) sendGet(target string) *httptest.ResponseRecorder {
	return a.sendRequest(http.MethodGet, target, http.Header{})
}

func getJSON[T any](api *testAPI, target string) T {
	api.t.Helper()
	response := api.sendGet(target)
	require.Equal(api.t, http.StatusOK, response.Code, response.Body.String())
	var value T
	require.NoError(api.t, json.Unmarshal(response.Body.Bytes(), &value))
	return value
}

func buildChangesPath(since time.Time) string {
	return "/dataset/changes?since=" + since.Format(time.RFC3339)
}
