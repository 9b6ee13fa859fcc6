import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type TradingMode = Schemas['TradingMode'];
