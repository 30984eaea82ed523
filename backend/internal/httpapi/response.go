package httpapi

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"strconv"
	"strings"
)

// A publish shows within max-age plus PollInterval plus the load time, which must total under 5 s.
const cacheControl = "public, max-age=2"

// encodedResponse is an immutable JSON body in both content codings. Its header values are
// built once and shared by all requests, which saves an allocation for each.
type encodedResponse struct {
	identity representation
	gzip     representation
	// opaqueTag is the quoted part of the ETag. The ETag is weak because both codings share it.
	opaqueTag   string
	cacheHeader http.Header
}

type representation struct {
	header http.Header
	body   []byte
}

func newRepresentation(body []byte) representation {
	header := http.Header{"Content-Type": {"application/json"}, "Content-Length": {strconv.Itoa(len(body))}}
	return representation{header: header, body: body}
}

func encodeResponse(value any) (*encodedResponse, error) {
	body, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode response: %w", err)
	}
	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	if err == nil {
		_, err = writer.Write(body)
		err = errors.Join(err, writer.Close())
	}
	if err != nil {
		return nil, fmt.Errorf("compress response: %w", err)
	}
	digest := sha256.Sum256(body)
	opaqueTag := fmt.Sprintf(`"%x"`, digest[:12])
	response := &encodedResponse{
		identity:    newRepresentation(body),
		gzip:        newRepresentation(compressed.Bytes()),
		opaqueTag:   opaqueTag,
		cacheHeader: http.Header{"Etag": {"W/" + opaqueTag}, "Cache-Control": {cacheControl}, "Vary": {"Accept-Encoding"}},
	}
	response.gzip.header.Set("Content-Encoding", "gzip")
	return response, nil
}

func (e *encodedResponse) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	maps.Copy(w.Header(), e.cacheHeader)
	if condition := r.Header.Get("If-None-Match"); condition == "*" || strings.Contains(condition, e.opaqueTag) {
		w.WriteHeader(http.StatusNotModified)
		return
	}

	selected := e.identity
	if len(e.gzip.body) < len(e.identity.body) && acceptsGzip(r.Header.Get("Accept-Encoding")) {
		selected = e.gzip
	}
	maps.Copy(w.Header(), selected.header)
	// A write fails only if the client disconnected, and the error would contain its address.
	_, _ = w.Write(selected.body)
}

// acceptsGzip reports whether an Accept-Encoding value lists gzip with a weight above 0.
func acceptsGzip(acceptEncoding string) bool {
	for element := range strings.SplitSeq(strings.ToLower(acceptEncoding), ",") {
		coding, parameter, hasWeight := strings.Cut(element, ";")
		if strings.TrimSpace(coding) != "gzip" {
			continue
		}
		if !hasWeight {
			return true
		}
		weight, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && weight > 0
	}
	return false
}

// writeUncached sends value as JSON that no cache may store.
func writeUncached(w http.ResponseWriter, status int, value any) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(value)
}
