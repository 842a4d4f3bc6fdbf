openapi: 3.0.3
info:
  title: Tilelight API
  version: 1.0.0
  description: |
    Lists are `{items}` and errors are `{code, message}`. Status 401 means only that the session is
    invalid. A resource that the caller cannot see is 404. A create call accepts a client-generated
    `id`; repeating the call with that `id` returns the existing resource. In a PATCH, an absent field
    is unchanged and `null` clears it. Every response carries the server clock as `X-Server-Time`
    (RFC 3339). A paired kiosk's session can call only the operations marked `x-allow-paired`.
servers:
  - url: /api/v1
security:
  - sessionToken: []
paths:
  /auth/codes:
    post:
      operationId: sendSignInCode
      summary: Email a six-digit sign-in code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '202': { $ref: '#/components/responses/CodeDeliveryResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sessions:
    post:
      operationId: createSession
      summary: Exchange a sign-in code for a session token, creating the user if needed.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionCreate' } } }
      responses:
        '201':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    get:
      operationId: listSessions
      summary: List the caller's signed-in devices.
      responses:
        '200':
          description: Sessions, most recently used first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sessions/current:
    delete:
      operationId: deleteCurrentSession
      x-allow-paired: true
      summary: Sign out.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sessions/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteSession
      summary: Sign out one of the caller's devices.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verification-codes:
    post:
      operationId: sendVerificationCode
      x-allow-paired: true
      summary: Email a six-digit code to the caller's own address, for PIN recovery.
      responses:
        '202': { $ref: '#/components/responses/CodeDeliveryResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verifications:
    post:
      operationId: verifySession
      x-allow-paired: true
      summary: Redeem a verification code. The session then counts as newly signed in for 10 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Verification' } } }
      responses:
        '204': { description: The code is correct. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getCurrentUser
      x-allow-paired: true
      summary: Get the caller.
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's display name.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the account and all its data. Needs a sign-in within the last 10 minutes.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /hub/consents:
    post:
      operationId: createHubConsent
      summary: Begin linking or reconnecting a location.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HubConsentCreate' } } }
      responses:
        '201':
          description: The consent page to open.
          content: { application/json: { schema: { $ref: '#/components/schemas/HubConsent' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /hub/callback:
    get:
      operationId: completeHubConsent
      summary: OAuth redirect target.
      description: |
        Redirects to the consent's `returnUrl` with a one-time `code`, or with `error` set to `denied`,
        `expired` or `failed`.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: code, in: query, schema: { type: string, maxLength: 2048 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302':
          description: Redirect to the app.
          headers: { Location: { required: true, schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /hub/grants:
    post:
      operationId: redeemHubConsent
      summary: Redeem the callback's one-time code. Only the user who began the consent can.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HubGrantCreate' } } }
      responses:
        '201':
          description: The hub locations that the consent covers.
          content: { application/json: { schema: { $ref: '#/components/schemas/HubGrant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /hub/webhook:
    post:
      operationId: receiveHubWebhook
      summary: SmartThings webhook target, authenticated by an HTTP signature over the raw body.
      security: []
      responses:
        '200':
          description: The message is processed.
          content: { application/json: { schema: { type: object, additionalProperties: true } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /locations:
    get:
      operationId: listLocations
      summary: List the caller's locations.
      responses:
        '200':
          description: Locations, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createLocation
      summary: Link one location of a hub grant and read its devices.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/LocationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getLocation
      summary: Get a location.
      responses:
        '200': { $ref: '#/components/responses/LocationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateLocation
      summary: Rename a location.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/LocationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteLocation
      summary: Remove a location with its panels, tiles and shares, and release the hub authorization.
      responses:
        '204': { description: The location is removed. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/reconnect:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: reconnectLocation
      summary: Replace the location's hub authorization with a grant for the same hub location.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationReconnect' } } }
      responses:
        '200': { $ref: '#/components/responses/LocationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/sync:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: syncLocation
      summary: Read the location from the hub now, unless it was read within the last minute.
      responses:
        '200': { $ref: '#/components/responses/LocationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/devices:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listDevices
      summary: List the devices that the hub location currently has.
      responses:
        '200':
          description: Devices, ordered by label.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/scenes:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listScenes
      summary: List the scenes that the hub location currently has.
      responses:
        '200':
          description: Scenes, ordered by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/SceneList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/command-logs:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listCommandLogs
      summary: List command attempts.
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
      responses:
        '200':
          description: One page, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CommandLogPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locations/{id}/panel-templates:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listPanelTemplates
      summary: Preview the panel that each template would create. Stores nothing.
      responses:
        '200':
          description: One item per template that has tiles, and one per room for `room`.
          content: { application/json: { schema: { $ref: '#/components/schemas/PanelPreviewList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /devices/{id}/command:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: sendDeviceCommand
      x-allow-paired: true
      summary: Send a command through a tile. It is logged, and never retried or queued.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceCommand' } } }
      responses:
        '202': { $ref: '#/components/responses/CommandReceiptResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /scenes/{id}/execute:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: executeScene
      x-allow-paired: true
      summary: Run a scene through a tile, under the rules of a device command.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SceneExecution' } } }
      responses:
        '202': { $ref: '#/components/responses/CommandReceiptResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /licenses/verify:
    post:
      operationId: verifyLicense
      summary: Verify a store receipt and extend its location's license. Repeating a receipt adds nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LicenseReceipt' } } }
      responses:
        '200':
          description: The receipt's license. Send the receipt again while `state` is `pending`.
          content: { application/json: { schema: { $ref: '#/components/schemas/LicenseStatus' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /panels:
    get:
      operationId: listPanels
      x-allow-paired: true
      summary: List every panel that the caller can open, shared ones included.
      responses:
        '200':
          description: Panels, ordered by `sortOrder`.
          content: { application/json: { schema: { $ref: '#/components/schemas/PanelSummaryList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createPanel
      summary: Create a panel, empty or from a template.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PanelCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/PanelResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/order:
    put:
      operationId: reorderPanels
      summary: Put the listed panels in the given order.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PanelOrder' } } }
      responses:
        '204': { description: The order is stored. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPanel
      x-allow-paired: true
      summary: Get a panel's settings.
      responses:
        '200': { $ref: '#/components/responses/PanelResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updatePanel
      summary: Change a panel's settings. Reducing `columns` repacks the tiles.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PanelUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/PanelResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePanel
      summary: Delete a panel with its tiles and shares.
      description: A panel that has a PIN-protected tile needs a sign-in within the last 10 minutes.
      responses:
        '204': { description: The panel is deleted. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}/duplicate:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: duplicatePanel
      summary: Copy a panel with its tiles and PINs, without its shares.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PanelDuplicate' } } }
      responses:
        '201': { $ref: '#/components/responses/PanelResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}/layout:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updatePanelLayout
      summary: Move and resize several tiles, and set `columns`, in one transaction.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LayoutUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/PanelResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}/snapshot:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPanelSnapshot
      x-allow-paired: true
      summary: Get everything needed to draw a panel. This is also the polling call.
      responses:
        '200':
          description: The panel as the caller may see it.
          content: { application/json: { schema: { $ref: '#/components/schemas/PanelSnapshot' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}/stream:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: streamPanel
      x-allow-paired: true
      summary: Follow a panel over server-sent events.
      description: |
        | Event | Data | Sent |
        |---|---|---|
        | `snapshot` | PanelSnapshot | first, and after any change other than a device's state or health |
        | `deviceState` | DeviceStateEvent | when a device's state or health changes |
        | `kioskCommand` | KioskCommand | to the addressed kiosk only |
        | `heartbeat` | HeartbeatEvent | every 15 s |
        | `accessRemoved` | AccessRemovedEvent | last, when the caller loses access |
      responses:
        '200':
          description: The event stream.
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /panels/{id}/history:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPanelHistory
      x-allow-paired: true
      summary: Get the history of the attributes that the panel's tiles show.
      description: A shared user receives only events from after their access began.
      parameters:
        - { name: hours, in: query, schema: { type: integer, minimum: 1, maximum: 168, default: 24 } }
      responses:
        '200':
          description: One series per attribute that has events.
          content: { application/json: { schema: { $ref: '#/components/schemas/PanelHistory' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /tiles:
    get:
      operationId: listTiles
      x-allow-paired: true
      summary: List a panel's tiles.
      parameters: [{ $ref: '#/components/parameters/PanelId' }]
      responses:
        '200':
          description: Tiles, ordered by y, then x.
          content: { application/json: { schema: { $ref: '#/components/schemas/TileList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTile
      summary: Add a tile.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TileCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/TileResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tiles/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateTile
      summary: Change a tile.
      description: |
        Changing or clearing a PIN, or retargeting a protected tile, needs that tile's PIN grant or a
        sign-in within the last 10 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TileUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/TileResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteTile
      summary: Remove a tile. A protected tile needs its PIN grant or a sign-in within the last 10 minutes.
      responses:
        '204': { description: The tile is removed. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tiles/{id}/restore:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: restoreTile
      summary: Undo a removal from the last 24 hours, PIN included.
      description: The tile returns to its previous position if that is free, else to the first free one.
      responses:
        '200': { $ref: '#/components/responses/TileResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tiles/{id}/pin-grants:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createPinGrant
      x-allow-paired: true
      summary: Check a tile's PIN and allow this session's commands through it for 30 s.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PinAttempt' } } }
      responses:
        '201':
          description: The PIN is correct.
          content: { application/json: { schema: { $ref: '#/components/schemas/PinGrant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /themes:
    get:
      operationId: listThemes
      summary: List the built-in themes and the caller's own.
      responses:
        '200':
          description: Built-in themes first, starting with the default.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThemeList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createTheme
      summary: Create a theme. A panel takes it through its `themeId`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThemeCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/ThemeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /themes/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateTheme
      summary: Change one of the caller's themes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThemeUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/ThemeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteTheme
      summary: Delete a theme. Its panels return to the default theme.
      responses:
        '204': { description: The theme is deleted. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /shares:
    get:
      operationId: listShares
      summary: List a panel's pending and active shares.
      parameters: [{ $ref: '#/components/parameters/PanelId' }]
      responses:
        '200':
          description: Shares, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createShare
      summary: Invite an email address to a panel.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShareCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/ShareResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shares/accept:
    post:
      operationId: acceptShare
      summary: Accept an invitation with the token from its link, `/invitations/TOKEN`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShareAcceptance' } } }
      responses:
        '200': { $ref: '#/components/responses/ShareResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shares/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateShare
      summary: Change a share's role or end date.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShareUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/ShareResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: revokeShare
      summary: Revoke a share as the panel's owner, or leave it as its user.
      responses:
        '204': { description: The share is revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shares/{id}/resend:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: resendInvitation
      summary: Email a pending invitation again and extend its expiry.
      responses:
        '200': { $ref: '#/components/responses/ShareResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a JPG, PNG or GIF of at most 20 MB and 100 megapixels.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/MediaAsset' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: downloadMedia
      x-allow-paired: true
      summary: Download an asset that the caller owns or can see on a panel.
      responses:
        '200':
          description: The image.
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media-sources:
    post:
      operationId: createMediaSource
      summary: Create a media source from a `url` or an `uploadedAssetId`. The server never fetches the URL.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MediaSourceCreate' } } }
      responses:
        '201': { $ref: '#/components/responses/MediaSourceResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /media-sources/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateMediaSource
      summary: Change a media source.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MediaSourceUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/MediaSourceResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /kiosks:
    get:
      operationId: listKiosks
      summary: List the account's paired kiosks and those with remote admin or scripting on.
      responses:
        '200':
          description: Kiosks, ordered by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/KioskList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /kiosks/current:
    put:
      operationId: reportKioskStatus
      x-allow-paired: true
      summary: Register this session as a kiosk, or report its status.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/KioskStatus' } } }
      responses:
        '200': { $ref: '#/components/responses/KioskResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /kiosks/current/script-token:
    post:
      operationId: createScriptToken
      x-allow-paired: true
      summary: Issue this kiosk's scripting token, replacing the previous one.
      responses:
        '201':
          description: The token. It cannot be read again.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScriptToken' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /kiosks/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateKiosk
      summary: Rename a kiosk.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/KioskUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/KioskResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteKiosk
      summary: Remove a kiosk and revoke its session.
      responses:
        '204': { description: The kiosk is removed. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /kiosks/{id}/commands:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: sendKioskCommand
      summary: Send a command to a kiosk, as its account (remote admin) or with its scripting token.
      security:
        - sessionToken: []
        - scriptingToken: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/KioskCommand' } } }
      responses:
        '204': { description: The command is published to the kiosk's stream. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pairings:
    post:
      operationId: createPairing
      summary: Begin pairing a kiosk.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingCreate' } } }
      responses:
        '201':
          description: The code to show and the secret to poll with.
          content: { application/json: { schema: { $ref: '#/components/schemas/Pairing' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pairings/confirm:
    post:
      operationId: confirmPairing
      summary: Allow the kiosk that shows `code` to open the listed panels.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingConfirmation' } } }
      responses:
        '200': { $ref: '#/components/responses/KioskResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pairings/claim:
    post:
      operationId: claimPairing
      summary: Poll for the kiosk's credentials.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingClaim' } } }
      responses:
        '200':
          description: Holds `credentials` once the pairing is confirmed.
          content: { application/json: { schema: { $ref: '#/components/schemas/PairingResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    scriptingToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PanelId: { name: panelId, in: query, required: true, schema: { type: string, format: uuid } }

  responses:
    ErrorResponse:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    CodeDeliveryResponse:
      description: The code is sent.
      content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
    UserResponse:
      description: The user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    LocationResponse:
      description: The location.
      content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
    CommandReceiptResponse:
      description: The hub accepted the command. The new state arrives on the stream.
      content: { application/json: { schema: { $ref: '#/components/schemas/CommandReceipt' } } }
    PanelResponse:
      description: The panel.
      content: { application/json: { schema: { $ref: '#/components/schemas/Panel' } } }
    TileResponse:
      description: The tile.
      content: { application/json: { schema: { $ref: '#/components/schemas/Tile' } } }
    ThemeResponse:
      description: The theme.
      content: { application/json: { schema: { $ref: '#/components/schemas/Theme' } } }
    ShareResponse:
      description: The share.
      content: { application/json: { schema: { $ref: '#/components/schemas/Share' } } }
    MediaSourceResponse:
      description: The media source.
      content: { application/json: { schema: { $ref: '#/components/schemas/MediaSource' } } }
    KioskResponse:
      description: The kiosk.
      content: { application/json: { schema: { $ref: '#/components/schemas/Kiosk' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical description for developers. }
        field: { type: string, description: Path of the invalid field. }
        limit: { type: integer, description: The limit that the request would exceed. }
        retryAt: { type: string, format: date-time, description: End of the lockout or rate limit. }
        remainingAttemptCount: { type: integer }
    ErrorCode:
      type: string
      enum:
        - invalidRequest
        - bodyTooLarge
        - unauthenticated
        - denied
        - notFound
        - idConflict
        - rateLimited
        - unavailable
        - internal
        - invalidEmail
        - wrongCode
        - codeExpired
        - mailUnavailable
        - recentSignInRequired
        - consentExpired
        - locationMismatch
        - locationLimit
        - licenseNeeded
        - reconnectNeeded
        - hubUnavailable
        - deviceUnavailable
        - commandFailed
        - pinRequired
        - wrongPin
        - pinLocked
        - panelLimit
        - tileLimit
        - tileOverlap
        - tileOutOfBounds
        - themeLimit
        - shareLimit
        - alreadyShared
        - selfShare
        - invitationWrongAccount
        - invitationExpired
        - invitationRevoked
        - invitationUsed
        - receiptRefused
        - receiptWrongAccount
        - unsupportedFormat
        - imageTooLarge
        - storageLimit
        - kioskOffline
        - remoteAdminDisabled
        - scriptingDisabled
        - adminPermissionNeeded
        - pairingExpired

    Name: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    EmailAddress:
      type: string
      maxLength: 320
      description: Trimmed and compared without case.
    EmailCode:
      type: string
      maxLength: 32
      description: Six digits. Spaces and hyphens are ignored.
    Pin: { type: string, pattern: '^[0-9]{4,8}$' }
    HexColor:
      type: string
      pattern: '^\s*#?([0-9a-fA-F]{3}|[0-9a-fA-F]{6})\s*$'
      description: Three or six hex digits. Stored and returned as `#RRGGBB`.

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    CodeDelivery:
      type: object
      required: [expiresAt]
      properties:
        expiresAt: { type: string, format: date-time }
    SessionCreate:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/EmailCode' }
        deviceName: { $ref: '#/components/schemas/Name' }
    Verification:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/EmailCode' }
    Credentials:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
    Session:
      type: object
      required: [id, deviceName, isCurrent, isPaired, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        isPaired: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    SessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }

    HubConsentCreate:
      type: object
      required: [returnUrl]
      properties:
        returnUrl: { type: string, maxLength: 2048, description: An allow-listed address of the app. }
        locationId: { type: string, format: uuid, description: The location to reconnect. }
    HubConsent:
      type: object
      required: [consentUrl]
      properties:
        consentUrl: { type: string }
    HubGrantCreate:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 200 }
    HubGrant:
      type: object
      required: [id, hubLocations]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid, description: The location to reconnect. }
        hubLocations: { type: array, items: { $ref: '#/components/schemas/HubLocation' } }
    HubLocation:
      type: object
      required: [hubLocationId, name, isLinked]
      properties:
        hubLocationId: { type: string }
        name: { type: string }
        isLinked: { type: boolean, description: Whether the caller has already linked it. }
    ConnectorState: { type: string, enum: [trial, licensed, expired, unauthorized] }
    TemperatureScale: { type: string, enum: [C, F] }
    Location:
      type: object
      required:
        [
          id,
          ownerId,
          hubLocationId,
          name,
          connectorState,
          trialEndsAt,
          purchaseRef,
          deviceCount,
          panelCount,
          temperatureScale,
          isHubReachable,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        hubLocationId: { type: string }
        name: { type: string }
        connectorState: { $ref: '#/components/schemas/ConnectorState' }
        trialEndsAt: { type: string, format: date-time }
        licenseEndsAt: { type: string, format: date-time }
        purchaseRef: { type: string, format: uuid, description: The account token to send to the store. }
        deviceCount: { type: integer }
        panelCount: { type: integer }
        temperatureScale: { $ref: '#/components/schemas/TemperatureScale' }
        isHubReachable: { type: boolean }
        lastSyncAt: { type: string, format: date-time }
    LocationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }
    LocationCreate:
      type: object
      required: [hubGrantId, hubLocationId]
      properties:
        id: { type: string, format: uuid }
        hubGrantId: { type: string, format: uuid }
        hubLocationId: { type: string, maxLength: 200 }
    LocationUpdate:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    LocationReconnect:
      type: object
      required: [hubGrantId]
      properties:
        hubGrantId: { type: string, format: uuid }

    AttributeValue:
      description: The value that the hub reported. `null` means unknown.
      anyOf:
        - { type: string, nullable: true }
        - { type: number }
        - { type: array, items: {} }
        - { type: object, additionalProperties: true }
      x-go-type: json.RawMessage
    AttributeState:
      type: object
      required: [component, capability, attribute, value]
      properties:
        component: { type: string }
        capability: { type: string }
        attribute: { type: string }
        value: { $ref: '#/components/schemas/AttributeValue' }
        unit:
          {
            type: string,
            description: "The last known unit. A temperature falls back to the location's scale.",
          }
        updatedAt: { type: string, format: date-time, description: When the value last changed. }
    ControlType:
      type: string
      description: |
        How a tile is drawn and which commands it sends. `reading` (a number), `status` (a word) and
        `health` (a device with no catalog attribute) have no commands.
      enum:
        [
          switch,
          light,
          thermostat,
          airConditioner,
          lock,
          door,
          shade,
          fan,
          valve,
          speaker,
          camera,
          reading,
          status,
          health,
        ]
    CommandSpec:
      type: object
      description: A command that a tile can send, with the bounds of its first argument.
      required: [capability, command]
      properties:
        capability: { type: string }
        command: { type: string }
        minimum: { type: number, format: double }
        maximum: { type: number, format: double }
        step: { type: number, format: double }
        unit: { type: string }
        values: { type: array, items: { type: string } }
    TileOption:
      type: object
      description: An attribute of a device that a tile can show.
      required: [component, capability, attribute, controlType, commands]
      properties:
        component: { type: string }
        capability: { type: string }
        attribute: { type: string }
        controlType: { $ref: '#/components/schemas/ControlType' }
        commands: { type: array, items: { $ref: '#/components/schemas/CommandSpec' } }
    DeviceHealth: { type: string, enum: [online, offline, unknown, removed] }
    DeviceComponent:
      type: object
      required: [id]
      properties:
        id: { type: string }
        label: { type: string, description: Display name. Absent for `main`. }
    Device:
      type: object
      required:
        [id, locationId, label, category, components, capabilities, supported, health, lastStatus, updatedAt]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        hubDeviceId: { type: string, description: Sent to the owner only. }
        label: { type: string }
        roomName: { type: string }
        category: { type: string, description: "The hub's category, such as `Light` or `SmartLock`." }
        components: { type: array, items: { $ref: '#/components/schemas/DeviceComponent' } }
        capabilities: { type: array, items: { type: string } }
        supported: { type: boolean }
        health: { $ref: '#/components/schemas/DeviceHealth' }
        healthChangedAt: { type: string, format: date-time }
        lastStatus: { type: array, items: { $ref: '#/components/schemas/AttributeState' } }
        tileOptions:
          type: array
          description: In the device list only. Never empty; the first is the device's default tile.
          items: { $ref: '#/components/schemas/TileOption' }
        updatedAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
    Scene:
      type: object
      required: [id, name, isRemoved]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        isRemoved: { type: boolean }
    SceneList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Scene' } }
    DeviceCommand:
      type: object
      required: [tileId, capability, command]
      properties:
        tileId: { type: string, format: uuid }
        capability: { type: string, maxLength: 100 }
        command: { type: string, maxLength: 100 }
        arguments: { type: array, maxItems: 4, items: {} }
    SceneExecution:
      type: object
      required: [tileId]
      properties:
        tileId: { type: string, format: uuid }
    CommandResult: { type: string, enum: [ok, failed, denied] }
    CommandReceipt:
      type: object
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/CommandResult' }
    CommandLog:
      type: object
      required: [id, userName, targetLabel, command, arguments, result, at]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent after the user's account is deleted. }
        userName: { type: string }
        kioskName: { type: string, description: The paired kiosk that sent the command. }
        deviceId: { type: string, format: uuid }
        sceneId: { type: string, format: uuid }
        targetLabel: { type: string, description: The device's or scene's name at the time. }
        capability: { type: string, description: Absent for a scene. }
        command: { type: string }
        arguments: { type: array, items: {} }
        result: { $ref: '#/components/schemas/CommandResult' }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        at: { type: string, format: date-time }
    CommandLogPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CommandLog' } }
        nextCursor: { type: string }

    LicenseReceipt:
      type: object
      required: [platform, receipt]
      properties:
        platform: { type: string, enum: [ios, android, web] }
        receipt: { type: string, minLength: 1, maxLength: 20000 }
    LicenseStatus:
      type: object
      required: [state]
      properties:
        state: { type: string, enum: [active, pending, refunded, lapsed] }
        endsAt: { type: string, format: date-time }
        locationId: { type: string, format: uuid }

    Role: { type: string, enum: [owner, member, viewer] }
    ShareRole: { type: string, enum: [member, viewer] }
    ColumnCount: { type: integer, minimum: 2, maximum: 12 }
    TileSizePx: { type: integer, minimum: 60, maximum: 300 }
    SpacerPx: { type: integer, minimum: 0, maximum: 40 }
    FontScale: { type: number, format: double, minimum: 0.5, maximum: 2 }
    TileX: { type: integer, minimum: 0, maximum: 11 }
    TileY: { type: integer, minimum: 0, maximum: 999 }
    TileSpan: { type: integer, minimum: 1, maximum: 4 }
    PanelTemplate: { type: string, enum: [blank, wholeHome, room, security, batteries] }
    Panel:
      type: object
      required:
        [
          id,
          ownerId,
          locationId,
          name,
          columns,
          tileSizePx,
          spacerPx,
          fontScale,
          sortOrder,
          revision,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        name: { type: string }
        columns: { $ref: '#/components/schemas/ColumnCount' }
        tileSizePx: { $ref: '#/components/schemas/TileSizePx' }
        spacerPx: { $ref: '#/components/schemas/SpacerPx' }
        fontScale: { $ref: '#/components/schemas/FontScale' }
        themeId: { type: string, format: uuid, description: Absent for the default theme. }
        sortOrder: { type: integer }
        revision:
          { type: integer, format: int64, description: Increases with each change to the panel or its tiles. }
        updatedAt: { type: string, format: date-time }
    PanelSummary:
      allOf:
        - $ref: '#/components/schemas/Panel'
        - type: object
          required: [locationName, ownerName, role, connectorState, theme, tileCount, thumbnailTiles]
          properties:
            locationName: { type: string }
            ownerName: { type: string }
            role: { $ref: '#/components/schemas/Role' }
            connectorState: { $ref: '#/components/schemas/ConnectorState' }
            theme: { $ref: '#/components/schemas/Theme' }
            tileCount: { type: integer }
            shareCount: { type: integer, description: Active shares. Sent to the owner only. }
            shareId: { type: string, format: uuid, description: The caller's share. }
            thumbnailTiles:
              type: array
              description: The tiles that start in the first 8 rows.
              items: { $ref: '#/components/schemas/ThumbnailTile' }
    ThumbnailTile:
      type: object
      required: [kind, x, y, w, h]
      properties:
        kind: { $ref: '#/components/schemas/TileKind' }
        x: { type: integer }
        y: { type: integer }
        w: { type: integer }
        h: { type: integer }
        colorOverride: { type: string }
        attribute: { type: string }
        state: { type: string, description: "The attribute's value, when it is a string." }
    PanelSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PanelSummary' } }
    PanelCreate:
      type: object
      required: [locationId, name]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        template: { $ref: '#/components/schemas/PanelTemplate' }
        roomName: { type: string, maxLength: 200, description: Required by the `room` template. }
        columns: { $ref: '#/components/schemas/ColumnCount' }
        tileSizePx: { $ref: '#/components/schemas/TileSizePx' }
        spacerPx: { $ref: '#/components/schemas/SpacerPx' }
        fontScale: { $ref: '#/components/schemas/FontScale' }
        themeId: { type: string, format: uuid }
    PanelUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        columns: { $ref: '#/components/schemas/ColumnCount' }
        tileSizePx: { $ref: '#/components/schemas/TileSizePx' }
        spacerPx: { $ref: '#/components/schemas/SpacerPx' }
        fontScale: { $ref: '#/components/schemas/FontScale' }
        themeId: { type: string, format: uuid, nullable: true }
    PanelDuplicate:
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
    PanelOrder:
      type: object
      required: [panelIds]
      properties:
        panelIds: { type: array, maxItems: 50, uniqueItems: true, items: { type: string, format: uuid } }
    PanelPreview:
      type: object
      required: [template, name, columns, tileSizePx, spacerPx, tiles]
      properties:
        template: { $ref: '#/components/schemas/PanelTemplate' }
        roomName: { type: string }
        name: { type: string, description: The suggested panel name. }
        columns: { $ref: '#/components/schemas/ColumnCount' }
        tileSizePx: { $ref: '#/components/schemas/TileSizePx' }
        spacerPx: { $ref: '#/components/schemas/SpacerPx' }
        tiles: { type: array, items: { $ref: '#/components/schemas/Tile' } }
    PanelPreviewList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PanelPreview' } }
    TilePosition:
      type: object
      required: [id, x, y, w, h]
      properties:
        id: { type: string, format: uuid }
        x: { $ref: '#/components/schemas/TileX' }
        y: { $ref: '#/components/schemas/TileY' }
        w: { $ref: '#/components/schemas/TileSpan' }
        h: { $ref: '#/components/schemas/TileSpan' }
    LayoutUpdate:
      type: object
      properties:
        columns: { $ref: '#/components/schemas/ColumnCount' }
        tiles: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/TilePosition' } }
    SnapshotLocation:
      type: object
      required: [id, name, temperatureScale, isHubReachable]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        temperatureScale: { $ref: '#/components/schemas/TemperatureScale' }
        isHubReachable: { type: boolean }
        lastSyncAt: { type: string, format: date-time }
        trialEndsAt: { type: string, format: date-time, description: Sent to the owner only. }
    PanelSnapshot:
      type: object
      required:
        [panel, location, tiles, theme, devices, scenes, mediaSources, role, connectorState, serverTime]
      properties:
        panel: { $ref: '#/components/schemas/Panel' }
        location: { $ref: '#/components/schemas/SnapshotLocation' }
        tiles: { type: array, items: { $ref: '#/components/schemas/Tile' } }
        theme: { $ref: '#/components/schemas/Theme' }
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
        scenes: { type: array, items: { $ref: '#/components/schemas/Scene' } }
        mediaSources: { type: array, items: { $ref: '#/components/schemas/MediaSource' } }
        role: { $ref: '#/components/schemas/Role' }
        connectorState: { $ref: '#/components/schemas/ConnectorState' }
        serverTime: { type: string, format: date-time }
    DeviceStateEvent:
      type: object
      required: [deviceId, states]
      properties:
        deviceId: { type: string, format: uuid }
        states:
          type: array
          description: The changed attributes only.
          items: { $ref: '#/components/schemas/AttributeState' }
        health: { $ref: '#/components/schemas/DeviceHealth' }
        healthChangedAt: { type: string, format: date-time }
    HeartbeatEvent:
      type: object
      required: [serverTime]
      properties:
        serverTime: { type: string, format: date-time }
    AccessRemovedEvent:
      type: object
      required: [reason]
      properties:
        reason: { type: string, enum: [revoked, deleted, signedOut] }
    HistoryPoint:
      type: object
      required: [at, value]
      properties:
        at: { type: string, format: date-time }
        value: { description: A number or a string. }
    HistorySeries:
      type: object
      required: [deviceId, component, capability, attribute, points]
      properties:
        deviceId: { type: string, format: uuid }
        component: { type: string }
        capability: { type: string }
        attribute: { type: string }
        points:
          type: array
          description: Oldest first. Numbers are averaged per time bucket; strings are the latest changes.
          items: { $ref: '#/components/schemas/HistoryPoint' }
    PanelHistory:
      type: object
      required: [startsAt, endsAt, items]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/HistorySeries' } }

    TileKind: { type: string, enum: [device, spacer, media, clock, scene, panelLink] }
    IconId:
      type: string
      maxLength: 80
      pattern: '^[a-z0-9-]*$'
      description: A Material Design Icons name. The empty string selects the tile's default icon.
    Tile:
      type: object
      required: [id, panelId, kind, x, y, w, h, iconId]
      properties:
        id: { type: string, format: uuid }
        panelId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TileKind' }
        deviceId: { type: string, format: uuid }
        component: { type: string }
        capability: { type: string }
        attribute: { type: string }
        controlType: { $ref: '#/components/schemas/ControlType' }
        commands: { type: array, items: { $ref: '#/components/schemas/CommandSpec' } }
        mediaId: { type: string, format: uuid }
        sceneId: { type: string, format: uuid }
        targetPanelId:
          { type: string, format: uuid, description: Present only if the caller can open that panel. }
        targetPanelName: { type: string }
        x: { $ref: '#/components/schemas/TileX' }
        y: { $ref: '#/components/schemas/TileY' }
        w: { $ref: '#/components/schemas/TileSpan' }
        h: { $ref: '#/components/schemas/TileSpan' }
        iconId: { $ref: '#/components/schemas/IconId' }
        label: { type: string }
        colorOverride: { type: string }
        pinLength: { type: integer, description: Present on a PIN-protected tile. }
        isDelayed:
          type: boolean
          description: >-
            Set in a snapshot if the hub's subscription limit leaves the tile's capability without events,
            so that its value can be 30 minutes old.
        pinLockedUntil: { type: string, format: date-time }
    TileList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Tile' } }
    TileCreate:
      type: object
      description: |
        Needs `kind` or `sourceTileId`. Without `x` and `y` the tile takes the first free position. A
        device tile without `component`, `capability` or `attribute` takes the first tile option that
        matches the rest.
      required: [panelId]
      properties:
        id: { type: string, format: uuid }
        panelId: { type: string, format: uuid }
        sourceTileId: { type: string, format: uuid, description: 'A tile to copy, PIN included.' }
        kind: { $ref: '#/components/schemas/TileKind' }
        deviceId: { type: string, format: uuid }
        component: { type: string, maxLength: 100 }
        capability: { type: string, maxLength: 100 }
        attribute: { type: string, maxLength: 100 }
        mediaId: { type: string, format: uuid }
        sceneId: { type: string, format: uuid }
        targetPanelId: { type: string, format: uuid }
        x: { $ref: '#/components/schemas/TileX' }
        y: { $ref: '#/components/schemas/TileY' }
        w: { $ref: '#/components/schemas/TileSpan' }
        h: { $ref: '#/components/schemas/TileSpan' }
        iconId: { $ref: '#/components/schemas/IconId' }
        label: { type: string, maxLength: 80 }
        colorOverride: { $ref: '#/components/schemas/HexColor' }
        pin: { $ref: '#/components/schemas/Pin' }
    TileUpdate:
      type: object
      properties:
        deviceId: { type: string, format: uuid }
        component: { type: string, maxLength: 100 }
        capability: { type: string, maxLength: 100 }
        attribute: { type: string, maxLength: 100 }
        mediaId: { type: string, format: uuid }
        sceneId: { type: string, format: uuid }
        targetPanelId: { type: string, format: uuid }
        x: { $ref: '#/components/schemas/TileX' }
        y: { $ref: '#/components/schemas/TileY' }
        w: { $ref: '#/components/schemas/TileSpan' }
        h: { $ref: '#/components/schemas/TileSpan' }
        iconId: { $ref: '#/components/schemas/IconId' }
        label: { type: string, maxLength: 80, nullable: true }
        colorOverride: { type: string, pattern: '^\s*#?([0-9a-fA-F]{3}|[0-9a-fA-F]{6})\s*$', nullable: true }
        pin: { type: string, pattern: '^[0-9]{4,8}$', nullable: true }
    PinAttempt:
      type: object
      required: [pin]
      properties:
        pin: { $ref: '#/components/schemas/Pin' }
    PinGrant:
      type: object
      required: [expiresAt]
      properties:
        expiresAt: { type: string, format: date-time }

    Theme:
      type: object
      required: [id, name, isBuiltIn, background, tileOn, tileOff, alert, text]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        isBuiltIn: { type: boolean }
        background: { type: string }
        tileOn: { type: string }
        tileOff: { type: string }
        alert: { type: string }
        text: { type: string }
    ThemeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Theme' } }
    ThemeCreate:
      type: object
      required: [name, background, tileOn, tileOff, alert, text]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        background: { $ref: '#/components/schemas/HexColor' }
        tileOn: { $ref: '#/components/schemas/HexColor' }
        tileOff: { $ref: '#/components/schemas/HexColor' }
        alert: { $ref: '#/components/schemas/HexColor' }
        text: { $ref: '#/components/schemas/HexColor' }
    ThemeUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        background: { $ref: '#/components/schemas/HexColor' }
        tileOn: { $ref: '#/components/schemas/HexColor' }
        tileOff: { $ref: '#/components/schemas/HexColor' }
        alert: { $ref: '#/components/schemas/HexColor' }
        text: { $ref: '#/components/schemas/HexColor' }

    Share:
      type: object
      required: [id, panelId, inviteeEmail, role, state, invitedAt, invitationExpiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        panelId: { type: string, format: uuid }
        inviteeEmail: { type: string }
        userId: { type: string, format: uuid }
        userName: { type: string }
        role: { $ref: '#/components/schemas/ShareRole' }
        state: { type: string, enum: [pending, active, revoked] }
        endsAt: { type: string, format: date-time }
        invitedAt: { type: string, format: date-time, description: When the invitation was last sent. }
        invitationExpiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
    ShareList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Share' } }
    ShareCreate:
      type: object
      required: [panelId, inviteeEmail, role]
      properties:
        id: { type: string, format: uuid }
        panelId: { type: string, format: uuid }
        inviteeEmail: { $ref: '#/components/schemas/EmailAddress' }
        role: { $ref: '#/components/schemas/ShareRole' }
        endsAt: { type: string, format: date-time }
    ShareUpdate:
      type: object
      properties:
        role: { $ref: '#/components/schemas/ShareRole' }
        endsAt: { type: string, format: date-time, nullable: true }
    ShareAcceptance:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }

    MediaFormat: { type: string, enum: [jpg, png, gif, mjpg] }
    MediaFit: { type: string, enum: [cover, contain] }
    MediaVisibility:
      type: string
      description: Who receives the URL. Defaults to `owner` for a URL with user info or a query value.
      enum: [owner, members, everyone]
    RefreshSec:
      type: integer
      minimum: 0
      maximum: 3600
      description: 0 (never reload), or 5 to 3600.
    MediaAsset:
      type: object
      required: [id, format, width, height, byteCount]
      properties:
        id: { type: string, format: uuid }
        format: { $ref: '#/components/schemas/MediaFormat' }
        width: { type: integer }
        height: { type: integer }
        byteCount: { type: integer }
    MediaSource:
      type: object
      description: Has neither `url` nor `uploadedAssetId` when `visibility` excludes the caller.
      required: [id, ownerId, format, refreshSec, fit, visibility]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        url: { type: string }
        uploadedAssetId: { type: string, format: uuid }
        format: { $ref: '#/components/schemas/MediaFormat' }
        refreshSec: { $ref: '#/components/schemas/RefreshSec' }
        fit: { $ref: '#/components/schemas/MediaFit' }
        visibility: { $ref: '#/components/schemas/MediaVisibility' }
    MediaSourceCreate:
      type: object
      required: [refreshSec, fit]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, maxLength: 2048 }
        contentType:
          { type: string, maxLength: 200, description: The content type that the URL answered with. }
        uploadedAssetId: { type: string, format: uuid }
        refreshSec: { $ref: '#/components/schemas/RefreshSec' }
        fit: { $ref: '#/components/schemas/MediaFit' }
        visibility: { $ref: '#/components/schemas/MediaVisibility' }
    MediaSourceUpdate:
      type: object
      properties:
        url: { type: string, maxLength: 2048 }
        contentType: { type: string, maxLength: 200 }
        uploadedAssetId: { type: string, format: uuid }
        refreshSec: { $ref: '#/components/schemas/RefreshSec' }
        fit: { $ref: '#/components/schemas/MediaFit' }
        visibility: { $ref: '#/components/schemas/MediaVisibility' }

    ScreenState: { type: string, enum: [awake, dimmed] }
    KioskStatus:
      type: object
      required: [remoteAdmin, jsInterface, adminGranted, screenState]
      properties:
        panelId: { type: string, format: uuid, description: The open panel. }
        batteryPercent: { type: integer, minimum: 0, maximum: 100 }
        isCharging: { type: boolean }
        remoteAdmin: { type: boolean }
        jsInterface: { type: boolean }
        adminGranted: { type: boolean }
        screenState: { $ref: '#/components/schemas/ScreenState' }
    Kiosk:
      allOf:
        - $ref: '#/components/schemas/KioskStatus'
        - type: object
          required: [id, name, isPaired, isCurrent, isOnline, lastSeenAt]
          properties:
            id: { type: string, format: uuid }
            name: { type: string }
            panelName: { type: string }
            isPaired: { type: boolean }
            pairedPanelIds: { type: array, items: { type: string, format: uuid } }
            isCurrent: { type: boolean }
            isOnline: { type: boolean }
            lastSeenAt: { type: string, format: date-time }
    KioskList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Kiosk' } }
    KioskUpdate:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    KioskCommand:
      type: object
      required: [command]
      properties:
        command: { type: string, enum: [turnScreenOff, dimScreen, wakeScreen, openPanel, reloadPanel] }
        panelId: { type: string, format: uuid, description: Required by `openPanel`. }
    ScriptToken:
      type: object
      required: [kioskId, token]
      properties:
        kioskId: { type: string, format: uuid }
        token: { type: string }
    PairingCreate:
      type: object
      properties:
        deviceName: { $ref: '#/components/schemas/Name' }
    Pairing:
      type: object
      required: [code, confirmUrl, secret, expiresAt]
      properties:
        code: { type: string }
        confirmUrl: { type: string }
        secret: { type: string }
        expiresAt: { type: string, format: date-time }
    PairingConfirmation:
      type: object
      required: [code, panelIds]
      properties:
        code: { type: string, maxLength: 32, description: 'Case, spaces and hyphens are ignored.' }
        panelIds:
          { type: array, minItems: 1, maxItems: 50, uniqueItems: true, items: { type: string, format: uuid } }
        role: { $ref: '#/components/schemas/ShareRole' }
        name: { $ref: '#/components/schemas/Name' }
    PairingClaim:
      type: object
      required: [secret]
      properties:
        secret: { type: string, maxLength: 200 }
    PairingResult:
      type: object
      properties:
        credentials: { $ref: '#/components/schemas/Credentials' }
        startPanelId: { type: string, format: uuid, description: The first of the confirmed panels. }
