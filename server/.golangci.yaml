version: '2'
run:
  allow-parallel-runners: true
linters:
  enable:
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - revive
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        gin:
          files: ['!**/internal/httpapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only internal/httpapi imports Gin
    misspell:
      locale: US
  exclusions:
    presets: [std-error-handling]
    rules:
      # The OpenAPI file documents the handlers.
      - path: internal/httpapi/
        text: exported method
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tilelight/server]
