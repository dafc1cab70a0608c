import type { DocumentKind, Extraction } from '../extraction';

interface ScanType {
  kind: DocumentKind;
  name: string;
  /** For the middle of a sentence. */
  indefiniteName: string;
}

/** The types of card that a scan can become, by template id. */
export const SCAN_TYPES = {
  receipt: { kind: 'receipt', name: 'Receipt', indefiniteName: 'a receipt' },
  passport: { kind: 'identity', name: 'Passport', indefiniteName: 'a passport' },
  idCard: { kind: 'identity', name: 'ID card', indefiniteName: 'an ID card' },
  drivingLicence: {
    kind: 'identity',
    name: 'Driving licence',
    indefiniteName: 'a driving licence',
  },
  visa: { kind: 'identity', name: 'Visa', indefiniteName: 'a visa' },
  residencePermit: {
    kind: 'identity',
    name: 'Residence permit',
    indefiniteName: 'a residence permit',
  },
  product: { kind: 'productLabel', name: 'Product label', indefiniteName: 'a product label' },
  policy: { kind: 'policy', name: 'Policy or contract', indefiniteName: 'a policy' },
  detail: { kind: 'unknown', name: 'Other document', indefiniteName: 'another document' },
} as const satisfies Record<string, ScanType>;

export type ScanTypeId = keyof typeof SCAN_TYPES;

export const SCAN_TYPE_IDS = Object.keys(SCAN_TYPES) as ScanTypeId[];

export function getScanTypeId({ kind, details }: Extraction): ScanTypeId {
  return (
    SCAN_TYPE_IDS.find((typeId) => typeId === details.documentType?.value) ??
    SCAN_TYPE_IDS.find((typeId) => SCAN_TYPES[typeId].kind === kind) ??
    'detail'
  );
}
