package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"guhar/backend/internal/dataset"
)

// PollInterval is the time between two checks for a new release.
const PollInterval = 500 * time.Millisecond

const (
	pollTimeout = 3 * time.Second
	loadTimeout = 30 * time.Second
)

var errDatabaseUnavailable = errors.New("the database is unavailable and no release is cached")

// Store is the source of the published dataset. Both methods return dataset.ErrNotPublished if it is empty.
type Store interface {
	LatestRelease(ctx context.Context) (dataset.Release, error)
	LoadHistory(ctx context.Context) (dataset.History, error)
}

// Cache holds the latest release in memory, so no request waits for the Store.
// Only one goroutine at a time may call Refresh or Poll.
type Cache struct {
	store  Store
	logger *slog.Logger

	current           atomic.Pointer[releaseCache]
	databaseReachable atomic.Bool
	lastErrorMessage  string
}

// NewCache returns an empty Cache.
func NewCache(store Store, logger *slog.Logger) *Cache {
	return &Cache{store: store, logger: logger}
}

// Poll calls Refresh every PollInterval until ctx is done.
func (c *Cache) Poll(ctx context.Context) {
	ticker := time.NewTicker(PollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			c.Refresh(ctx)
		}
	}
}

// Refresh loads the Store's release if it differs from the cached one. On failure it keeps
// the cached release, and logs the error unless the previous call failed in the same way.
func (c *Cache) Refresh(ctx context.Context) {
	err := c.loadNewRelease(ctx)
	if ctx.Err() != nil {
		return
	}
	c.databaseReachable.Store(err == nil || errors.Is(err, dataset.ErrNotPublished))
	switch {
	case err != nil && err.Error() != c.lastErrorMessage:
		c.lastErrorMessage = err.Error()
		c.logger.Warn("refresh failed; retrying", "error", err)
	case err == nil && c.lastErrorMessage != "":
		c.lastErrorMessage = ""
		c.logger.Info("refresh recovered")
	}
}

func (c *Cache) loadNewRelease(ctx context.Context) error {
	pollContext, cancelPoll := context.WithTimeout(ctx, pollTimeout)
	defer cancelPoll()
	latest, err := c.store.LatestRelease(pollContext)
	if err != nil {
		return err
	}
	if current := c.current.Load(); current != nil && current.history.Latest().Equal(latest) {
		return nil
	}

	loadContext, cancelLoad := context.WithTimeout(ctx, loadTimeout)
	defer cancelLoad()
	history, err := c.store.LoadHistory(loadContext)
	if err != nil {
		return err
	}
	next, err := newReleaseCache(history)
	if err != nil {
		return err
	}
	c.current.Store(next)
	c.logger.Info("loaded release", "version", history.Latest().Version)
	return nil
}

func (c *Cache) getRelease() (*releaseCache, error) {
	if current := c.current.Load(); current != nil {
		return current, nil
	}
	if c.databaseReachable.Load() {
		return nil, dataset.ErrNotPublished
	}
	return nil, errDatabaseUnavailable
}
