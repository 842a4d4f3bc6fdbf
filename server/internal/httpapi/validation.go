package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 256 << 10
	routeKey         = "openapiRoute"
)

// findOperation stores the contract's operation for the route that Gin matched.
func findOperation(spec *openapi3.T) gin.HandlerFunc {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+api.BasePath+toGinPattern.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return func(c *gin.Context) {
		c.Set(routeKey, routes[c.Request.Method+c.FullPath()])
	}
}

func getRoute(c *gin.Context) *routers.Route {
	return c.MustGet(routeKey).(*routers.Route)
}

// validateRequest checks query parameters and JSON bodies against the contract. Handlers read and
// limit other bodies themselves, and the generated wrappers parse path parameters.
func validateRequest(c *gin.Context) {
	ctx := c.Request.Context()
	route := getRoute(c)
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request,
		Route:   route,
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			abortWithError(c, apperror.InvalidField(parameter.Value.Name, "%s", getReason(err)))
			return
		}
	}

	body := route.Operation.RequestBody
	if body == nil || body.Value.Content[gin.MIMEJSON] == nil {
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	if err := openapi3filter.ValidateRequestBody(ctx, input, body.Value); err != nil {
		abortWithError(c, toBodyError(err))
	}
}

func toBodyError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.LimitExceeded(api.ErrorCodeBodyTooLarge, maxJSONBodyBytes, "bytes per JSON body")
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaErr.JSONPointer()) > 0 {
		return apperror.InvalidField(strings.Join(schemaErr.JSONPointer(), "."), "%s", schemaErr.Reason)
	}
	return apperror.InvalidField("body", "%s", getReason(err))
}

// getReason omits the schema and the rejected value, which a SchemaError's message includes.
func getReason(err error) string {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return schemaErr.Reason
	}
	return err.Error()
}
