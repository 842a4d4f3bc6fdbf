// Package api holds the OpenAPI contract and the models generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

// BasePath is the URL prefix of every operation.
const BasePath = "/api/v1"

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses the embedded contract once. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specYAML)
})
