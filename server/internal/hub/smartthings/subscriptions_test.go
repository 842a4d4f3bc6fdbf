package smartthings

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

const (
	listSubscriptionsRoute  = "GET /v1/installedapps/install-1/subscriptions"
	createSubscriptionRoute = "POST /v1/installedapps/install-1/subscriptions"
	deleteSubscriptionRoute = "DELETE /v1/installedapps/install-1/subscriptions/{id}"
)

func TestSubscribeAppliesOnlyTheDifference(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(listSubscriptionsRoute, http.StatusOK, `{"items":[
		{"id":"1","sourceType":"DEVICE_HEALTH"},{"id":"2","sourceType":"DEVICE_LIFECYCLE"},{"id":"3","sourceType":"SCENE_LIFECYCLE"},
		{"id":"4","sourceType":"CAPABILITY","capability":{"capability":"switch","value":"*"}},
		{"id":"5","sourceType":"CAPABILITY","capability":{"capability":"valve"}}]}`)
	stub.addResponse(createSubscriptionRoute, http.StatusOK, `{}`)
	stub.addResponse(deleteSubscriptionRoute, http.StatusOK, `{"count":1}`)

	require.NoError(t, stub.client.Subscribe(t.Context(), testToken, "location-1", []string{"lock", "switch"}))

	created, deleted := stub.listRequests(createSubscriptionRoute), stub.listRequests(deleteSubscriptionRoute)
	require.Len(t, created, 1)
	assert.JSONEq(t, `{"sourceType":"CAPABILITY","capability":
		{"locationId":"location-1","capability":"lock","attribute":"*","value":"*","stateChangeOnly":true}}`, created[0].body)
	require.Len(t, deleted, 1)
	assert.Equal(t, "5", deleted[0].PathValue("id"))
}

func TestSubscribeDropsTheLowestPrioritiesPastTheLimit(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(listSubscriptionsRoute, http.StatusOK, `{"items":[]}`)
	stub.addResponse(createSubscriptionRoute, http.StatusOK, `{}`)
	capabilities := make([]string, 50)
	for index := range capabilities {
		capabilities[index] = fmt.Sprint("capability", index)
	}

	require.NoError(t, stub.client.Subscribe(t.Context(), testToken, "location-1", capabilities))

	created := stub.listRequests(createSubscriptionRoute)
	require.Len(t, created, 40)
	assert.JSONEq(t, `{"sourceType":"DEVICE_HEALTH","deviceHealth":{"locationId":"location-1"}}`, created[0].body)
	assert.Contains(t, created[39].body, `"capability36"`)
}

func TestSubscribeContinuesAfterARefusalAndStopsAtARateLimit(t *testing.T) {
	cases := []struct {
		status               int
		expectedError        error
		expectedRequestCount int
	}{{422, hub.ErrRejected, 4}, {429, hub.ErrRateLimited, 1}}
	for _, testCase := range cases {
		stub := newStubAPI(t)
		stub.addResponse(listSubscriptionsRoute, http.StatusOK, `{"items":[]}`)
		stub.addResponse(createSubscriptionRoute, testCase.status, "")

		require.ErrorIs(t, stub.client.Subscribe(t.Context(), testToken, "location-1", []string{"lock"}), testCase.expectedError)
		assert.Len(t, stub.listRequests(createSubscriptionRoute), testCase.expectedRequestCount)
	}
}
