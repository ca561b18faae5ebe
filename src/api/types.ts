import type { components } from './schema.generated';

/** The request, response and socket payload types of `server/openapi.json`, by schema name. */
export type Schemas = components['schemas'];
