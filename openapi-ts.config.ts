import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
    'zod',
    '@tanstack/react-query',
  ],
});
