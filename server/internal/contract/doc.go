// Package contract holds the types and the Gin interface generated from api/openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml
