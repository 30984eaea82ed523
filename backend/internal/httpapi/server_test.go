package httpapi

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guhar/backend/internal/dataset/datasettest"
)

const (
	clientUserAgent  = "TestPhone/1.0"
	forwardedAddress = "203.0.113.7"
)

var allResponseTargets = []string{"/dataset/meta", "/dataset/changes", "/dataset/changes?since=x", "/health", "/unknown"}

// startServer runs Serve on loopback. stopServer shuts it down and returns Serve's result.
func startServer(t *testing.T, handler http.Handler, logger *slog.Logger) (address string, stopServer func() error) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- Serve(ctx, listener, handler, logger) }()
	return listener.Addr().String(), func() error {
		cancel()
		return <-result
	}
}

// fetchBody sends a request with identifying headers.
func fetchBody(ctx context.Context, url string) (string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return "", err
	}
	request.Header.Set("User-Agent", clientUserAgent)
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return string(body), err
}

func assertLogIsAnonymous(t *testing.T, output string) {
	t.Helper()
	for _, identifier := range []string{"127.0.0.1", forwardedAddress, clientUserAgent} {
		require.NotContains(t, output, identifier)
	}
}

func newDebugLogger(output io.Writer) *slog.Logger {
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

func TestLogHoldsNoClientIdentifier(t *testing.T) {
	var output strings.Builder
	logger := newDebugLogger(&output)
	api := newEmptyAPI(t, logger)
	api.publishRows(1, datasettest.NewRows())
	address, stopServer := startServer(t, api.handler, logger)

	for _, target := range allResponseTargets {
		_, err := fetchBody(t.Context(), "http://"+address+target)
		require.NoError(t, err)
	}

	require.NoError(t, stopServer())
	require.Contains(t, output.String(), "loaded release")
	assertLogIsAnonymous(t, output.String())
}

func TestRoutePanicIsLoggedWithoutClientIdentifier(t *testing.T) {
	var output strings.Builder
	logger := newDebugLogger(&output)
	// A nil cache makes every route panic.
	address, stopServer := startServer(t, NewHandler(nil, logger), logger)

	body, err := fetchBody(t.Context(), "http://"+address+"/dataset/meta")

	require.NoError(t, err)
	require.JSONEq(t, `{"error":"internal error"}`, body)
	require.NoError(t, stopServer())
	require.Contains(t, output.String(), "panic")
	assertLogIsAnonymous(t, output.String())
}

func TestServerErrorLogHoldsNoClientIdentifier(t *testing.T) {
	var output strings.Builder
	handler := http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("unrecovered") })
	address, stopServer := startServer(t, handler, newDebugLogger(&output))

	_, err := fetchBody(t.Context(), "http://"+address)

	require.Error(t, err)
	require.NoError(t, stopServer())
	require.Contains(t, output.String(), "panic serving [redacted]")
	assertLogIsAnonymous(t, output.String())
}

func TestRedactingWriterRemovesIPv6Address(t *testing.T) {
	var output strings.Builder

	_, err := io.WriteString(redactingWriter{newDebugLogger(&output)}, "http: panic serving [2001:db8::1%eth0]:5000: failed")

	require.NoError(t, err)
	require.Contains(t, output.String(), "panic serving [redacted]: failed")
}

func TestNoResponseSetsCookie(t *testing.T) {
	api := newAPI(t)
	for _, target := range allResponseTargets {
		require.Empty(t, api.sendGet(target).Header().Values("Set-Cookie"), target)
	}
}

func TestShutdownCompletesActiveRequest(t *testing.T) {
	started, resume := make(chan struct{}), make(chan struct{})
	address, stopServer := startServer(t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		close(started)
		<-resume
		_, _ = io.WriteString(w, "complete")
	}), slog.New(slog.DiscardHandler))
	stopResult := make(chan error, 1)
	go func() {
		<-started
		time.AfterFunc(100*time.Millisecond, func() { close(resume) })
		stopResult <- stopServer()
	}()

	body, err := fetchBody(t.Context(), "http://"+address)

	require.NoError(t, err)
	require.Equal(t, "complete", body)
	require.NoError(t, <-stopResult)
}
