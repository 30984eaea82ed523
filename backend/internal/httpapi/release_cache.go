package httpapi

import (
	"fmt"
	"sync"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"guhar/backend/internal/dataset"
)

// maxCachedDeltas bounds the encoded responses kept besides the meta and the whole dataset.
const maxCachedDeltas = 16

// releaseCache answers every request for one release from memory.
type releaseCache struct {
	history dataset.History
	meta    *encodedResponse
	full    *encodedResponse
	// deltas is keyed by base version, so the number of distinct since values does not affect it.
	deltas *lru.Cache[int, *encodedResponse]
	// encodeMutex makes concurrent misses encode a delta once, and one delta at a time.
	encodeMutex sync.Mutex
}

func newReleaseCache(history dataset.History) (*releaseCache, error) {
	changes := history.ChangesSince(dataset.Release{})
	meta, err := encodeResponse(convertMeta(changes))
	if err != nil {
		return nil, err
	}
	full, err := encodeResponse(convertChanges(changes))
	if err != nil {
		return nil, err
	}
	deltas, err := lru.New[int, *encodedResponse](maxCachedDeltas)
	if err != nil {
		return nil, fmt.Errorf("create delta cache: %w", err)
	}
	return &releaseCache{history: history, meta: meta, full: full, deltas: deltas}, nil
}

func (c *releaseCache) getChanges(since time.Time) (*encodedResponse, error) {
	base := c.history.FindBase(since)
	if base.Version == 0 {
		return c.full, nil
	}
	if response, found := c.deltas.Get(base.Version); found {
		return response, nil
	}

	c.encodeMutex.Lock()
	defer c.encodeMutex.Unlock()
	if response, found := c.deltas.Get(base.Version); found {
		return response, nil
	}
	response, err := encodeResponse(convertChanges(c.history.ChangesSince(base)))
	if err != nil {
		return nil, err
	}
	c.deltas.Add(base.Version, response)
	return response, nil
}
