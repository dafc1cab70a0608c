export type { TextSegment } from './buildExcerpt';
export * from './describeMatch';
export { findMatchRanges } from './findMatchRanges';
export { buildSearchDocument } from './searchDocument';
export * from './searchFilters';
export * from './searchQuery';
export { listTermPrefixes } from './searchTerms';
