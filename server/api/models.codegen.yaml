package: api
output: api/models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, JS, PIN]
  nullable-type: true
  prefer-skip-optional-pointer-on-container-types: true
  # No operation references the schemas of stream events.
  skip-prune: true
