package: api
generate:
  gin-server: true
  models: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
compatibility:
  always-prefix-enum-values: true
