package testserver

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a fully read API response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Decode requires a 2xx status and returns the JSON body as T.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Truef(r.t, r.IsSuccess(), "status %d: %s", r.Status, r.Body)
}

// RequireError fails the test unless the body is an error with expectedCode, and returns that error.
func (r *Response) RequireError(expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	require.Falsef(r.t, r.IsSuccess(), "expected %s, got status %d: %s", expectedCode, r.Status, r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.Status/100 == 2
}

// SendConcurrently calls send from requestCount goroutines and returns the number of responses per status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func (r *Response) validateAgainstContract(request *http.Request) {
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	require.NoErrorf(r.t, err, "%s %s is not in the contract", request.Method, request.URL.Path)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !json.Valid(r.Body)},
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
	require.NoErrorf(r.t, err, "response to %s %s violates the contract", request.Method, request.URL.Path)
}
