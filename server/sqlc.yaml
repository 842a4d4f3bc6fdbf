version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        output_db_file_name: queries.gen.go
        output_models_file_name: models.gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, url, hmac, js, pin]
        rename:
          device_ids: DeviceIDs
          hub_device_ids: HubDeviceIDs
          hub_scene_ids: HubSceneIDs
          ids: IDs
          install_ids: InstallIDs
          linked_panel_ids: LinkedPanelIDs
          paired_panel_ids: PairedPanelIDs
          panel_ids: PanelIDs
          session_ids: SessionIDs
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: jsonb, go_type: encoding/json.RawMessage }
          - { column: locations.temperature_scale, go_type: tilelight/server/api.TemperatureScale }
          - { column: command_logs.result, go_type: tilelight/server/api.CommandResult }
          - { column: tiles.kind, go_type: tilelight/server/api.TileKind }
          - { column: shares.role, go_type: tilelight/server/api.ShareRole }
          - { column: shares.state, go_type: tilelight/server/api.ShareState }
          - { column: media_assets.format, go_type: tilelight/server/api.MediaFormat }
          - { column: media_sources.format, go_type: tilelight/server/api.MediaFormat }
          - { column: media_sources.fit, go_type: tilelight/server/api.MediaFit }
          - { column: media_sources.visibility, go_type: tilelight/server/api.MediaVisibility }
          - { column: panel_grants.role, go_type: tilelight/server/api.Role }
          # The JSON text is the key of the profile cache.
          - { column: devices.profile, go_type: string }
