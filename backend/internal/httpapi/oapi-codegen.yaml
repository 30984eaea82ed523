package: httpapi
output: api.gen.go
generate:
  chi-server: true
  models: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # An absent optional field is its type's zero value, as in package dataset.
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
