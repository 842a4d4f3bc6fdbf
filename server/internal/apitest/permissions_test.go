package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

type caller string

const (
	callerAnonymous caller = "no user"
	callerUnrelated caller = "unrelated user"
	callerRevoked   caller = "revoked user"
	callerViewer    caller = "viewer"
	callerKiosk     caller = "paired kiosk"
	callerMember    caller = "member"
	callerOwner     caller = "owner"
)

// The owner is last, because their call can delete the resource.
var callers = []caller{callerAnonymous, callerUnrelated, callerRevoked, callerViewer, callerKiosk, callerMember, callerOwner}

// refusals gives the error for each caller that an operation refuses. It permits the other callers.
type refusals map[caller]api.ErrorCode

const (
	unauthenticated = api.ErrorCodeUnauthenticated
	denied          = api.ErrorCodeDenied
	notFound        = api.ErrorCodeNotFound
)

var (
	public       = refusals{}
	anySession   = refusals{callerAnonymous: unauthenticated}
	anyAccount   = refusals{callerAnonymous: unauthenticated, callerKiosk: denied}
	viewPanel    = refusals{callerAnonymous: unauthenticated, callerUnrelated: notFound, callerRevoked: notFound}
	controlPanel = refusals{callerAnonymous: unauthenticated, callerUnrelated: notFound, callerRevoked: notFound, callerViewer: denied}
	pairPanel    = refusals{callerAnonymous: unauthenticated, callerUnrelated: notFound, callerRevoked: notFound, callerKiosk: denied}
	editPanel    = refusals{
		callerAnonymous: unauthenticated, callerUnrelated: notFound, callerRevoked: notFound,
		callerViewer: denied, callerMember: denied, callerKiosk: denied,
	}
	ownerOnly = refusals{
		callerAnonymous: unauthenticated, callerUnrelated: notFound, callerRevoked: notFound,
		callerViewer: notFound, callerMember: notFound, callerKiosk: denied,
	}
)

type permissionRow struct {
	refusals refusals
	// id replaces {id} in the operation's path.
	id    uuid.UUID
	query string
	body  any
	// permittedError is what a permitted caller gets when the request lacks a valid code, token or receipt.
	permittedError api.ErrorCode
}

func (f *permissionFixture) buildRows() map[string]permissionRow {
	type object = testserver.Object
	locationID, panelID, tileID := f.location.ID, f.panelID, f.switchTile.ID
	panelQuery := "?panelId=" + panelID.String()
	name := object{"name": "Renamed"}
	return map[string]permissionRow{
		"sendSignInCode":       {refusals: public, body: object{"email": "invalid"}, permittedError: api.ErrorCodeInvalidEmail},
		"createSession":        {refusals: public, body: object{"email": ownerEmail, "code": "0"}, permittedError: api.ErrorCodeCodeExpired},
		"listSessions":         {refusals: anyAccount},
		"deleteCurrentSession": {refusals: anySession},
		"deleteSession":        {refusals: ownerOnly, id: f.sessionID},
		"sendVerificationCode": {refusals: anySession},
		"verifySession":        {refusals: anySession, body: object{"code": "0"}, permittedError: api.ErrorCodeCodeExpired},
		"getCurrentUser":       {refusals: anySession},
		"updateCurrentUser":    {refusals: anyAccount, body: object{"displayName": "Dana"}},
		"deleteCurrentUser":    {refusals: anyAccount},

		"createHubConsent":   {refusals: ownerOnly, body: object{"returnUrl": testserver.AppURL, "locationId": locationID}},
		"completeHubConsent": {refusals: public, query: "?state=unknown", permittedError: api.ErrorCodeConsentExpired},
		"redeemHubConsent":   {refusals: anyAccount, body: object{"code": "unknown"}, permittedError: api.ErrorCodeConsentExpired},
		"receiveHubWebhook":  {refusals: public, body: object{}, permittedError: denied},
		"listLocations":      {refusals: anyAccount},
		"createLocation":     {refusals: anyAccount, body: object{"hubGrantId": uuid.New(), "hubLocationId": "x"}, permittedError: api.ErrorCodeConsentExpired},
		"getLocation":        {refusals: ownerOnly, id: locationID},
		"updateLocation":     {refusals: ownerOnly, id: locationID, body: name},
		"deleteLocation":     {refusals: ownerOnly, id: locationID},
		"reconnectLocation":  {refusals: ownerOnly, id: locationID, body: object{"hubGrantId": f.hubGrantID}},
		"syncLocation":       {refusals: ownerOnly, id: locationID},
		"listDevices":        {refusals: ownerOnly, id: locationID},
		"listScenes":         {refusals: ownerOnly, id: locationID},
		"listCommandLogs":    {refusals: ownerOnly, id: locationID},
		"listPanelTemplates": {refusals: ownerOnly, id: locationID},
		"verifyLicense":      {refusals: anyAccount, body: object{"platform": "ios", "receipt": "x"}, permittedError: api.ErrorCodeInvalidRequest},

		"sendDeviceCommand": {refusals: controlPanel, id: *f.switchTile.DeviceID, body: object{"tileId": tileID, "capability": "switch", "command": "on"}},
		"executeScene":      {refusals: controlPanel, id: *f.sceneTile.SceneID, body: object{"tileId": f.sceneTile.ID}},
		"createPinGrant":    {refusals: controlPanel, id: f.protectedTile.ID, body: object{"pin": "1234"}},

		"listPanels":        {refusals: anySession},
		"createPanel":       {refusals: ownerOnly, body: object{"locationId": locationID, "name": "New"}},
		"reorderPanels":     {refusals: ownerOnly, body: object{"panelIds": []uuid.UUID{panelID}}},
		"getPanel":          {refusals: viewPanel, id: panelID},
		"getPanelSnapshot":  {refusals: viewPanel, id: panelID},
		"getPanelHistory":   {refusals: viewPanel, id: panelID},
		"streamPanel":       {refusals: viewPanel, id: panelID},
		"updatePanel":       {refusals: editPanel, id: panelID, body: name},
		"deletePanel":       {refusals: editPanel, id: panelID},
		"duplicatePanel":    {refusals: editPanel, id: panelID, body: name},
		"updatePanelLayout": {refusals: editPanel, id: panelID, body: object{"columns": 12}},
		"listTiles":         {refusals: viewPanel, query: panelQuery},
		"createTile":        {refusals: editPanel, body: object{"panelId": panelID, "kind": "clock"}},
		"updateTile":        {refusals: editPanel, id: tileID, body: object{"label": "Renamed"}},
		"deleteTile":        {refusals: editPanel, id: tileID},
		"restoreTile":       {refusals: editPanel, id: f.removedTile.ID},

		"listThemes":  {refusals: anyAccount},
		"createTheme": {refusals: anyAccount, body: permissionTheme},
		"updateTheme": {refusals: ownerOnly, id: f.themeID, body: name},
		"deleteTheme": {refusals: ownerOnly, id: f.themeID},

		"listShares":       {refusals: editPanel, query: panelQuery},
		"createShare":      {refusals: editPanel, body: object{"panelId": panelID, "inviteeEmail": "new@example.test", "role": "member"}},
		"acceptShare":      {refusals: anyAccount, body: object{"token": f.invitation.Token}, permittedError: api.ErrorCodeInvitationWrongAccount},
		"updateShare":      {refusals: editPanel, id: f.invitation.ID, body: object{"role": "member"}},
		"revokeShare":      {refusals: editPanel, id: f.invitation.ID},
		"resendInvitation": {refusals: editPanel, id: f.invitation.ID},

		"uploadMedia":       {refusals: anyAccount},
		"downloadMedia":     {refusals: viewPanel, id: f.assetID},
		"createMediaSource": {refusals: ownerOnly, body: object{"uploadedAssetId": f.assetID, "refreshSec": 0, "fit": "cover"}},
		"updateMediaSource": {refusals: ownerOnly, id: f.mediaSourceID, body: object{"fit": "contain"}},

		"listKiosks":        {refusals: anyAccount},
		"reportKioskStatus": {refusals: anySession, body: api.KioskStatus{ScreenState: api.ScreenStateAwake}},
		"createScriptToken": {refusals: anySession, permittedError: api.ErrorCodeScriptingDisabled},
		"updateKiosk":       {refusals: ownerOnly, id: f.kioskID, body: name},
		"deleteKiosk":       {refusals: ownerOnly, id: f.kioskID},
		"sendKioskCommand":  {refusals: ownerOnly, id: f.kioskID, body: dimCommand, permittedError: api.ErrorCodeRemoteAdminDisabled},
		"createPairing":     {refusals: public, body: object{}},
		"confirmPairing":    {refusals: pairPanel, body: object{"code": "x", "panelIds": []uuid.UUID{panelID}}, permittedError: api.ErrorCodePairingExpired},
		"claimPairing":      {refusals: public, body: object{"secret": f.server.BeginPairing().Secret}},
	}
}

func TestEveryOperationEnforcesItsPermissions(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				checkOperationPermissions(t, operation.OperationID, method, path)
			})
		}
	}
}

func checkOperationPermissions(t *testing.T, operationID, method, pathPattern string) {
	fixture := newPermissionFixture(t)
	row, ok := fixture.buildRows()[operationID]
	require.Truef(t, ok, "operation %s has no row in buildRows", operationID)
	path := strings.Replace(pathPattern, "{id}", row.id.String(), 1) + row.query

	for _, caller := range callers {
		t.Log("calling as", caller)
		client := fixture.clients[caller]
		expectedError, isRefused := row.refusals[caller]
		if !isRefused {
			expectedError = row.permittedError
		}
		switch {
		case expectedError != "":
			client.Send(method, path, row.body).RequireError(expectedError)
		case operationID == "streamPanel":
			client.OpenStream(row.id)
		case operationID == "uploadMedia":
			require.Equal(t, http.StatusCreated, uploadPixel(t, client).Status)
		default:
			client.Send(method, path, row.body).RequireSuccess()
		}
	}
}
