package: httpapi
output: internal/httpapi/server.gen.go
generate:
  gin-server: true
additional-imports:
  - package: tilelight/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, JS, PIN]
