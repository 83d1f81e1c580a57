package contract

import "sync"

// LoadSpec returns the contract, parsed once per process. Callers must not change it.
var LoadSpec = sync.OnceValues(GetSpec)
