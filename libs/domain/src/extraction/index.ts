export * from './extractDetails';
export type {
  DetailKey,
  DocumentKind,
  DocumentLine,
  ExtractedDetail,
  Extraction,
} from './extraction';
