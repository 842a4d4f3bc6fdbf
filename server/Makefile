# Tools are pinned here rather than in go.mod, so their dependencies stay out of the server's.
OAPI_CODEGEN = go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen@v2.9.0
SQLC = go run github.com/sqlc-dev/sqlc/cmd/sqlc@v1.31.1
GOLANGCI_LINT = go run github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0

.PHONY: build generate lint format

build:
	CGO_ENABLED=0 go build -trimpath -o bin/tilelight ./cmd/tilelight

generate:
	$(OAPI_CODEGEN) -config api/models.codegen.yaml api/openapi.yaml
	$(OAPI_CODEGEN) -config api/server.codegen.yaml api/openapi.yaml
	$(SQLC) generate

lint:
	go vet ./...
	$(GOLANGCI_LINT) run

format:
	$(GOLANGCI_LINT) fmt
