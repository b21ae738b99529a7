import { defineConfig } from 'orval';

export default defineConfig({
  api: {
    input: 'server/openapi.yaml',
    output: {
      target: 'src/lib/api/generated/api.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      formatter: 'prettier',
      override: {
        header: () => [
          'Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: 'src/lib/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
