export * from './eraseDatabase';
export { NewerSchemaError } from './migrations/migrateDatabase';
export * from './persistedValue';
export * from './storage';
export * from './taskQueue';
