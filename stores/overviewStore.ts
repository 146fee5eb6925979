import { fetchOverview } from '../services/api/overview';
import { createResource } from './resource/createResource';

export const overviewResource = createResource({ fetchData: fetchOverview, cacheKey: 'overview' });
