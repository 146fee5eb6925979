import { writeFileSync } from 'node:fs';
import { buildCardSystemOpenApi } from './cardSystemOpenApi';

writeFileSync('docs/card-system.openapi.json', JSON.stringify(buildCardSystemOpenApi()));
