package httpapi

import (
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset/datasettest"
)

// newAPIWithSecondRelease renames hospital-001 and removes hospital-019 in version 3.
func newAPIWithSecondRelease(t *testing.T) *testAPI {
	t.Helper()
	api, rows := newAPI(t), datasettest.NewRows()
	rows.Contacts[1].Name = "Renamed"
	rows.Contacts = rows.Contacts[:len(rows.Contacts)-1]
	api.publishRows(3, rows)
	return api
}

func TestMetaDescribesLatestRelease(t *testing.T) {
	response := newAPIWithSecondRelease(t).sendGet("/dataset/meta")

	require.JSONEq(t, `{"version":3,"publishedAt":"2026-06-01T03:00:00Z","contactCount":19}`, response.Body.String())
}

func TestChangesSinceReleaseHoldChangedAndDeletedRows(t *testing.T) {
	changes := getJSON[DatasetChanges](newAPIWithSecondRelease(t), buildChangesPath(datasettest.GetPublishedAt(1)))

	require.Len(t, changes.Contacts, 2)
	require.Equal(t, "Renamed", changes.Contacts[0].Name)
	require.True(t, changes.Contacts[1].Deleted)
}

func TestBaseVersionIsLatestReleaseAtOrBeforeSince(t *testing.T) {
	api := newAPIWithSecondRelease(t)
	baseVersionsBySince := map[string]int{
		"2026-06-01T00:59:59Z":        0,
		"2026-06-01T01:00:00Z":        1,
		"2026-06-01T01:00:00.000Z":    1,
		"2026-06-01T06:45:00%2B05:45": 1,
		"2026-06-01T02:00:00Z":        1,
		"2026-06-01T03:00:00Z":        3,
		"2999-01-01T00:00:00Z":        3,
	}
	for since, expected := range baseVersionsBySince {
		require.Equal(t, expected, getJSON[DatasetChanges](api, "/dataset/changes?since="+since).BaseVersion, since)
	}
}

func TestWholeDatasetOmitsDeletedRows(t *testing.T) {
	api := newAPIWithSecondRelease(t)
	for _, target := range []string{"/dataset/changes", buildChangesPath(time.Unix(0, 0).UTC())} {
		require.Len(t, getJSON[DatasetChanges](api, target).Contacts, 19, target)
	}
}

func TestChangesOmitAbsentFields(t *testing.T) {
	changes := getJSON[struct{ Contacts []json.RawMessage }](newAPI(t), "/dataset/changes")

	require.JSONEq(t, `{"id":"a-police","name":"Police","categoryId":"police","phones":["100"],"sourceId":"registry",
		"verificationStatus":"verified","lastCheckedAt":"2026-03-04","isNational":true,"priority":1,
		"updatedAt":"2026-06-01T01:00:00Z","deleted":false}`, string(changes.Contacts[0]))
}

func TestChangesHoldNoNull(t *testing.T) {
	api := newAPI(t)
	for _, target := range []string{"/dataset/changes", buildChangesPath(datasettest.GetPublishedAt(1))} {
		require.NotContains(t, api.sendGet(target).Body.String(), "null", target)
	}
}

func TestInvalidSinceGets400ThatNamesIt(t *testing.T) {
	api := newAPI(t)
	for _, since := range []string{"yesterday", "", "2026-06-01", "1780000000", "%zz", "2026-06-01T01:00:00Z&since=2026-06-01T02:00:00Z"} {
		response := api.sendGet("/dataset/changes?since=" + since)

		require.Equal(t, http.StatusBadRequest, response.Code, since)
		require.Contains(t, response.Body.String(), "since must be")
	}
}

func TestGzipBodyDecodesToIdentityBody(t *testing.T) {
	api := newAPI(t)

	response := api.sendRequest(http.MethodGet, "/dataset/changes", http.Header{"Accept-Encoding": {"br, gzip"}})

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Equal(t, api.sendGet("/dataset/changes").Body.Bytes(), body)
}

func TestAcceptsGzip(t *testing.T) {
	for header, expected := range map[string]bool{
		"": false, "identity": false, "gzip;q=0": false, "br, gzip; q=0.0": false, "GZIP": true, "br;q=1, gzip;q=0.5": true,
	} {
		require.Equal(t, expected, acceptsGzip(header), header)
	}
}

func TestCurrentETagGets304(t *testing.T) {
	api := newAPI(t)
	for _, target := range []string{"/dataset/meta", "/dataset/changes"} {
		condition := http.Header{"If-None-Match": {`"other", ` + api.sendGet(target).Header().Get("ETag")}}

		response := api.sendRequest(http.MethodGet, target, condition)

		require.Equal(t, http.StatusNotModified, response.Code, target)
		require.Empty(t, response.Body.String())
	}
}

func TestETagOfPreviousReleaseGets200(t *testing.T) {
	api := newAPI(t)
	condition := http.Header{"If-None-Match": {api.sendGet("/dataset/meta").Header().Get("ETag")}}
	api.publishRows(2, datasettest.NewRows())

	require.Equal(t, http.StatusOK, api.sendRequest(http.MethodGet, "/dataset/meta", condition).Code)
}

func TestOnlySuccessfulResponsesAreCacheable(t *testing.T) {
	api := newAPI(t)

	require.Equal(t, "public, max-age=2", api.sendGet("/dataset/meta").Header().Get("Cache-Control"))
	require.Equal(t, "no-store", api.sendGet("/dataset/changes?since=x").Header().Get("Cache-Control"))
}

func TestEveryResponseAllowsAnyOrigin(t *testing.T) {
	api := newAPI(t)
	for _, target := range allResponseTargets {
		require.Equal(t, "*", api.sendGet(target).Header().Get("Access-Control-Allow-Origin"), target)
	}
}

func TestOnlyReadMethodsAreAllowed(t *testing.T) {
	api := newAPI(t)
	for method, expected := range map[string]int{
		http.MethodHead:    http.StatusOK,
		http.MethodOptions: http.StatusNoContent,
		http.MethodPost:    http.StatusMethodNotAllowed,
		http.MethodDelete:  http.StatusMethodNotAllowed,
	} {
		require.Equal(t, expected, api.sendRequest(method, "/dataset/meta", http.Header{}).Code, method)
	}
}
