version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/internal/**', '**/server/cmd/**', '!$test']
          deny:
            - pkg: needlebook/server/test
              desc: the production binary links nothing from test/
            - pkg: needlebook/server/dev
              desc: the production binary links nothing from dev/
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: lax
    rules:
      # Tests and dev tooling hold fixed credentials and read the paths that they created.
      - path: (_test\.go|^test/|^dev/)
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [needlebook/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
