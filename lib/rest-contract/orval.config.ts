import { defineConfig } from 'orval';

export default defineConfig({
  hooks: {
    input: './openapi.yaml',
    output: {
      target: './src/generated/hooks.ts',
      client: 'react-query',
      httpClient: 'fetch',
      baseUrl: '/api',
      prettier: true,
      override: {
        fetch: { includeHttpResponseReturnType: false },
        mutator: { path: './src/request.ts', name: 'request' },
      },
    },
  },
  schemas: {
    input: './openapi.yaml',
    output: {
      target: './src/generated/schemas.ts',
      client: 'zod',
      prettier: true,
      override: { zod: { coerce: { query: ['number'] }, dateTimeOptions: { offset: true } } },
    },
  },
});
