package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"guhar/backend/internal/dataset"
)

var (
	errInvalidSince     = errors.New("since must be one RFC 3339 time, such as 2026-01-31T09:00:00Z, with + encoded as %2B")
	errRouteNotFound    = errors.New("no such route")
	errMethodNotAllowed = errors.New("the API is read-only; use GET")
)

// handler implements the generated ServerInterface.
type handler struct {
	cache  *Cache
	logger *slog.Logger
}

// NewHandler returns the API's routes. It writes no access log: nothing about a client is recorded.
func NewHandler(cache *Cache, logger *slog.Logger) http.Handler {
	h := &handler{cache: cache, logger: logger}
	router := chi.NewRouter()
	router.Use(h.recoverPanic, allowAnyOrigin, middleware.GetHead)
	router.NotFound(func(w http.ResponseWriter, _ *http.Request) { h.writeError(w, errRouteNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, _ *http.Request) { h.writeError(w, errMethodNotAllowed) })
	return HandlerWithOptions(h, ChiServerOptions{
		BaseRouter: router,
		// since is the only parameter that the generated code binds.
		ErrorHandlerFunc: func(w http.ResponseWriter, _ *http.Request, _ error) { h.writeError(w, errInvalidSince) },
	})
}

func (h *handler) GetDatasetMeta(w http.ResponseWriter, r *http.Request) {
	release, err := h.cache.getRelease()
	if err != nil {
		h.writeError(w, err)
		return
	}
	release.meta.ServeHTTP(w, r)
}

func (h *handler) GetDatasetChanges(w http.ResponseWriter, r *http.Request, params GetDatasetChangesParams) {
	response, err := h.findChanges(r.URL.RawQuery, params.Since)
	if err != nil {
		h.writeError(w, err)
		return
	}
	response.ServeHTTP(w, r)
}

func (h *handler) findChanges(rawQuery string, since time.Time) (*encodedResponse, error) {
	if !isValidQuery(rawQuery) {
		return nil, errInvalidSince
	}
	release, err := h.cache.getRelease()
	if err != nil {
		return nil, err
	}
	return release.getChanges(since)
}

// isValidQuery rejects what the generated binder lets through: a malformed query,
// and a since that is repeated, empty or a date without a time.
func isValidQuery(rawQuery string) bool {
	query, err := url.ParseQuery(rawQuery)
	values := query["since"]
	if err == nil && len(values) == 1 {
		_, err = time.Parse(time.RFC3339, values[0])
	}
	return err == nil && len(values) <= 1
}

func (h *handler) GetHealth(w http.ResponseWriter, _ *http.Request) {
	release, err := h.cache.getRelease()
	if err != nil {
		h.writeError(w, err)
		return
	}
	writeUncached(w, http.StatusOK, Health{
		Version:           release.history.Latest().Version,
		DatabaseReachable: h.cache.databaseReachable.Load(),
	})
}

// writeError is the only mapping from errors to HTTP statuses.
func (h *handler) writeError(w http.ResponseWriter, err error) {
	status, message := http.StatusInternalServerError, err.Error()
	switch {
	case errors.Is(err, errInvalidSince):
		status = http.StatusBadRequest
	case errors.Is(err, errRouteNotFound):
		status = http.StatusNotFound
	case errors.Is(err, errMethodNotAllowed):
		status = http.StatusMethodNotAllowed
		w.Header().Set("Allow", "GET, HEAD, OPTIONS")
	case errors.Is(err, dataset.ErrNotPublished), errors.Is(err, errDatabaseUnavailable):
		status = http.StatusServiceUnavailable
	default:
		h.logger.Error("request failed", "error", err)
		message = "internal error"
	}
	writeUncached(w, status, Error{Error: message})
}

// recoverPanic replaces net/http's recovery, which logs the client's address and sends no response.
func (h *handler) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// allowAnyOrigin permits cross-origin reads, since the data is public. The header is
// unconditional so that a CDN can serve one cached response to every origin.
func allowAnyOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		if r.Method == http.MethodOptions {
			w.Header().Set("Access-Control-Allow-Headers", "*")
			w.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(w, r)
	})
}
