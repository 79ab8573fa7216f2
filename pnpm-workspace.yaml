packages:
  - artifacts/*
  - lib/*
  - scripts
  - e2e
  - bench

catalog:
  '@tanstack/react-query': ^5.90.0
  '@playwright/test': ^1.66.0
  '@types/express': ^5.0.0
  '@types/node': ^20.19.0
  '@types/pg': ^8.15.0
  '@types/react': ~19.2.0
  drizzle-orm: ^0.45.1
  express: ^5.3.0
  fast-check: ^4.11.0
  pg: ^8.23.0
  react: 19.2.3
  socket.io: ^4.8.4
  socket.io-client: ^4.8.4
  zod: ^4.1.0

engineStrict: true
verifyDepsBeforeRun: install
minimumReleaseAge: 1440

onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - unrs-resolver

# Later releases of these need Node 22.
overrides:
  '@mapbox/jsonlint-lines-primitives': 2.0.2
  eslint-plugin-expo: 1.1.0
  sax: ^1.4.1
