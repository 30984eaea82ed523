package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log"
	"log/slog"
	"net"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const (
	readTimeout     = 10 * time.Second
	writeTimeout    = 60 * time.Second
	idleTimeout     = 60 * time.Second
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 16 << 10
)

var socketAddressPattern = regexp.MustCompile(`(\d{1,3}(\.\d{1,3}){3}|\[[^\]\s]*:[^\]\s]*\]):\d+`)

// Serve handles requests on listener until ctx is done, then lets active requests finish.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       log.New(redactingWriter{logger}, "", 0),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()

	select {
	case err := <-serveError:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return fmt.Errorf("shut down HTTP server: %w", errors.Join(err, server.Close()))
	}
	return nil
}

// redactingWriter forwards net/http's own messages to logger without their socket addresses.
type redactingWriter struct {
	logger *slog.Logger
}

func (w redactingWriter) Write(message []byte) (int, error) {
	w.logger.Error(socketAddressPattern.ReplaceAllString(strings.TrimSpace(string(message)), "[redacted]"))
	return len(message), nil
}
