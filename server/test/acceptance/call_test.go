package acceptance_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

// call is a sample as one JSON document, in which an input is addressed by its location.
type call struct {
	sample
	operation operation
	document  map[string]any
}

func buildCall(t *testing.T, source sample) call {
	t.Helper()
	definition, exists := loadOperations(t)[source.operationID]
	require.True(t, exists, "%s is not in the contract", source.operationID)

	pathParameters := "{}"
	if match := pathParameterPattern.FindStringSubmatch(definition.pathTemplate); match != nil {
		pathParameters = fmt.Sprintf("{%q: %q}", match[1], source.path)
	}
	encoded := fmt.Sprintf(`{"path": %s, "query": %s, "body": %s}`, pathParameters, cmp.Or(source.query, "{}"), cmp.Or(source.body, "null"))
	built := call{sample: source, operation: definition}
	require.NoError(t, json.Unmarshal([]byte(encoded), &built.document), source.operationID)
	return built
}

// findInput returns the value at location and a function that replaces it. setValue is nil when
// the call lacks that input.
func (c call) findInput(location string) (value any, setValue func(string)) {
	value = c.document
	for key := range strings.SplitSeq(location, ".") {
		switch parent := value.(type) {
		case []any:
			value, setValue = parent[0], func(replacement string) { parent[0] = replacement }
		case map[string]any:
			value, setValue = parent[key], func(replacement string) { parent[key] = replacement }
		}
		if value == nil {
			return nil, nil
		}
	}
	return value, setValue
}

// target is one input of one sample.
type target struct {
	sample
	input
}

// listTargets returns the inputs of all samples that isSelected accepts.
func listTargets(t *testing.T, isSelected func(input) bool) []target {
	t.Helper()
	var targets []target
	for _, source := range samples {
		valid := buildCall(t, source)
		for _, candidate := range valid.operation.listInputs() {
			if _, setValue := valid.findInput(candidate.location); setValue != nil && isSelected(candidate) {
				targets = append(targets, target{sample: source, input: candidate})
			}
		}
	}
	require.NotEmpty(t, targets)
	return targets
}

func (g target) String() string { return g.operationID + " " + g.location }

// buildCallWith returns the valid call of the sample with value in this one input.
func (g target) buildCallWith(t *testing.T, value string) call {
	t.Helper()
	changed := buildCall(t, g.sample)
	_, setValue := changed.findInput(g.location)
	setValue(value)
	return changed
}

// sendCall fills the variables of outgoing and sends it as the artist of the fixture.
func (f fixture) sendCall(t *testing.T, outgoing call) testserver.Response {
	t.Helper()
	encoded, err := json.Marshal(outgoing.document)
	require.NoError(t, err)
	var resolved struct {
		Path, Query map[string]string
		Body        any
	}
	require.NoError(t, json.Unmarshal([]byte(f.expandVariables(string(encoded))), &resolved))

	requestURL := url.URL{Path: outgoing.operation.pathTemplate}
	for _, parameter := range resolved.Path {
		requestURL.Path = outgoing.operation.buildPath(parameter)
	}
	query := url.Values{}
	for name, value := range resolved.Query {
		if value != "" {
			query.Set(name, value)
		}
	}
	requestURL.RawQuery = query.Encode()

	caller := f.APIClient
	if outgoing.isBeforeOnboarding {
		caller = f.Server.NewTokenClient(f.variables["newUserAccessToken"])
	}
	return caller.SendJSON(outgoing.operation.method, requestURL.String(), resolved.Body)
}
