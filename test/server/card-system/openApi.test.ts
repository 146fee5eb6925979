import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildCardSystemOpenApi } from '../../../scripts/cardSystemOpenApi';

test('the published OpenAPI file matches the contract', () => {
  const published = JSON.parse(readFileSync('docs/card-system.openapi.json', 'utf8'));
  expect(published, 'run `npm run openapi`').toEqual(buildCardSystemOpenApi());
});
