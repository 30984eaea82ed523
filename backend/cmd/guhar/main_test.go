package main

import (
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/dataset"
	"guhar/backend/internal/dataset/datasettest"
	"guhar/backend/internal/httpapi"
	"guhar/backend/internal/postgres/postgrestest"
)

const shippedDataDirectory = "../../../data"

func runCommand(ctx context.Context, args ...string) (string, error) {
	var output strings.Builder
	root := newRootCommand()
	root.SetOut(&output)
	root.SetErr(io.Discard)
	root.SetArgs(args)
	err := root.ExecuteContext(ctx)
	return output.String(), err
}

func mustRunCommand(t *testing.T, args ...string) string {
	t.Helper()
	output, err := runCommand(t.Context(), args...)
	require.NoError(t, err)
	return output
}

func writeRelease(t *testing.T, version int, rows *dataset.Dataset) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, csvfile.WriteSnapshot(directory, datasettest.NewSnapshot(version, rows), false))
	return directory
}

// publishToNewDatabase points DATABASE_URL at a new database that holds the release in directory.
func publishToNewDatabase(t *testing.T, directory string) {
	t.Helper()
	t.Setenv("DATABASE_URL", postgrestest.NewURL(t))
	mustRunCommand(t, "migrate", "--create-database")
	mustRunCommand(t, "publish", directory)
}

func TestCommittedSnapshotMatchesShippedCSV(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(shippedDataDirectory)))
	committed, err := os.ReadFile(filepath.Join(directory, snapshotFileName))
	require.NoError(t, err)

	mustRunCommand(t, "snapshot", directory)

	generated, err := os.ReadFile(filepath.Join(directory, snapshotFileName))
	require.NoError(t, err)
	if string(committed) != string(generated) {
		t.Fatal("data/dataset.json is stale; run `guhar snapshot data`")
	}
}

func TestExportThenPublishChangesNothing(t *testing.T) {
	publishToNewDatabase(t, shippedDataDirectory)
	directory := filepath.Join(t.TempDir(), "export")

	mustRunCommand(t, "export", directory)

	require.Contains(t, mustRunCommand(t, "publish", directory), "nothing changed")
}

func TestMassRemovalNeedsFlag(t *testing.T) {
	rows := datasettest.NewRows()
	publishToNewDatabase(t, writeRelease(t, 1, rows))
	rows.Contacts = rows.Contacts[:2]
	directory := writeRelease(t, 2, rows)

	_, err := runCommand(t.Context(), "publish", directory)

	require.ErrorContains(t, err, "--allow-mass-removal")
	require.Contains(t, mustRunCommand(t, "publish", "--allow-mass-removal", directory), "18 removed")
}

func TestOlderReleaseErrorNamesFix(t *testing.T) {
	publishToNewDatabase(t, writeRelease(t, 2, datasettest.NewRows()))

	_, err := runCommand(t.Context(), "publish", writeRelease(t, 1, datasettest.NewRows()))

	require.ErrorContains(t, err, "version 1 is older than version 2; update the directory")
}

func TestServeShowsPublishWithoutRestart(t *testing.T) {
	publishToNewDatabase(t, writeRelease(t, 1, datasettest.NewRows()))
	address := startServeCommand(t)
	waitForVersion(t, address, 1)

	mustRunCommand(t, "publish", writeRelease(t, 2, datasettest.NewRows()))

	waitForVersion(t, address, 2)
}

func startServeCommand(t *testing.T) (address string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address = listener.Addr().String()
	require.NoError(t, listener.Close())
	t.Setenv("HTTP_ADDR", address)

	result := make(chan error, 1)
	go func() {
		_, err := runCommand(t.Context(), "serve")
		result <- err
	}()
	t.Cleanup(func() { require.NoError(t, <-result) })
	return address
}

func waitForVersion(t *testing.T, address string, expected int) {
	t.Helper()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		response, err := http.Get("http://" + address + "/dataset/meta")
		require.NoError(collector, err)
		defer response.Body.Close()
		var meta httpapi.DatasetMeta
		require.NoError(collector, json.NewDecoder(response.Body).Decode(&meta))
		require.Equal(collector, expected, meta.Version)
	}, 30*time.Second, 20*time.Millisecond)
}
