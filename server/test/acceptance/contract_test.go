// Package acceptance_test checks the rules that hold for every operation of the contract and every
// public form. It reads both lists from the server, so a new one is covered or fails a test.
package acceptance_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
)

type operation struct {
	*openapi3.Operation
	method       string
	pathTemplate string
}

// input is one string that an operation takes.
type input struct {
	// location is a dotted path such as "query.search" or "body.faqs.0.question".
	location string
	schema   *openapi3.Schema
}

func (i input) isID() bool      { return i.schema.Format == "uuid" }
func (i input) isInstant() bool { return i.schema.Format == "date-time" }
func (i input) isText() bool    { return i.schema.Format == "" && len(i.schema.Enum) == 0 }

// getFieldName returns the name of the input in a field error.
func (i input) getFieldName() string {
	_, fieldName, _ := strings.Cut(i.location, ".")
	return fieldName
}

// loadOperations returns the operations of the contract by operation ID.
func loadOperations(t *testing.T) map[string]operation {
	t.Helper()
	spec, err := contract.LoadSpec()
	require.NoError(t, err)
	operations := map[string]operation{}
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			// The generator capitalises the IDs of the embedded contract.
			operationID := strings.ToLower(definition.OperationID[:1]) + definition.OperationID[1:]
			operations[operationID] = operation{Operation: definition, method: method, pathTemplate: pathTemplate}
		}
	}
	return operations
}

func (o operation) listInputs() []input {
	var inputs []input
	for _, parameter := range o.Parameters {
		inputs = append(inputs, listSchemaInputs(parameter.Value.In+"."+parameter.Value.Name, parameter.Value.Schema.Value)...)
	}
	if o.RequestBody != nil && !o.isUpload() {
		inputs = append(inputs, listSchemaInputs("body", o.RequestBody.Value.Content["application/json"].Schema.Value)...)
	}
	return inputs
}

func listSchemaInputs(location string, schema *openapi3.Schema) []input {
	if schema.Type.Is(openapi3.TypeString) {
		return []input{{location: location, schema: schema}}
	}
	if schema.Items != nil {
		return listSchemaInputs(location+".0", schema.Items.Value)
	}
	var inputs []input
	for name, property := range schema.Properties {
		inputs = append(inputs, listSchemaInputs(location+"."+name, property.Value)...)
	}
	return inputs
}

func (o operation) isUpload() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content["multipart/form-data"] != nil
}

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

func (o operation) buildPath(parameter string) string {
	return pathParameterPattern.ReplaceAllLiteralString(o.pathTemplate, parameter)
}

func TestSamples_HoldEveryIDTextAndInstantOfContract(t *testing.T) {
	t.Parallel()
	isCovered := map[string]bool{}
	for _, target := range listTargets(t, func(input) bool { return true }) {
		isCovered[target.String()] = true
	}

	for operationID, definition := range loadOperations(t) {
		for _, candidate := range definition.listInputs() {
			if candidate.isID() || candidate.isText() || candidate.isInstant() {
				assert.True(t, isCovered[operationID+" "+candidate.location], "add %s to a sample of %s", candidate.location, operationID)
			}
		}
	}
}

func TestSamples_AreAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, valid := range samples {
		f.runIsolated(t, valid.operationID, func(t *testing.T, f fixture) {
			response := f.sendCall(t, buildCall(t, valid))
			assert.Less(t, response.Status, http.StatusMultipleChoices, response.Body)
		})
	}
}
