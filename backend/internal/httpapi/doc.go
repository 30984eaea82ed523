// Package httpapi serves the published dataset over HTTP, as openapi.yaml specifies.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
