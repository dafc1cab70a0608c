import type { SampleName } from './sampleDocuments';

// A sample file is a format signature, or a real image, followed by a trailer that names its pages.
// The fakes read the trailer instead of decoding the content.

export interface FakeFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** Makes the picker report no size, as some Android providers do. */
  isSizeUnknown?: boolean;
}

export interface SampleContent {
  pages: SampleName[];
  hasTextLayer?: boolean;
}

const TRAILER_PREFIX = '\n%sample:';
const MAX_TRAILER_BYTES = 4_096;
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);
export const PDF_SIGNATURE = '%PDF-';
export const PDF_ENCRYPTION_KEY = '/Encrypt';

export function appendSampleTrailer(bytes: Uint8Array, content: SampleContent): Uint8Array {
  const trailer = new TextEncoder().encode(TRAILER_PREFIX + JSON.stringify(content));
  const combinedBytes = new Uint8Array(bytes.length + trailer.length);
  combinedBytes.set(bytes);
  combinedBytes.set(trailer, bytes.length);
  return combinedBytes;
}

export function readSampleTrailer(bytes: Uint8Array): SampleContent | undefined {
  const json = new TextDecoder()
    .decode(bytes.subarray(-MAX_TRAILER_BYTES))
    .split(TRAILER_PREFIX)[1];
  return json === undefined ? undefined : (JSON.parse(json) as SampleContent);
}

export function buildSamplePhotoFile(sampleName: SampleName): FakeFile {
  const bytes = appendSampleTrailer(JPEG_SIGNATURE, { pages: [sampleName] });
  return { name: `${sampleName}.jpg`, mimeType: 'image/jpeg', bytes };
}

/** A scanned PDF, unless `overrides` gives it a text layer. */
export function buildSamplePdfFile(
  sampleName: SampleName,
  overrides: Partial<SampleContent> = {},
): FakeFile {
  const signature = new TextEncoder().encode(PDF_SIGNATURE);
  const bytes = appendSampleTrailer(signature, { pages: [sampleName], ...overrides });
  return { name: `${sampleName}.pdf`, mimeType: 'application/pdf', bytes };
}

export function buildLockedPdfFile(): FakeFile {
  const bytes = new TextEncoder().encode(PDF_SIGNATURE + PDF_ENCRYPTION_KEY);
  return { name: 'Payslip.pdf', mimeType: 'application/pdf', bytes };
}

export function buildTextFile(text: string): FakeFile {
  return {
    name: 'Packing list.txt',
    mimeType: 'text/plain',
    bytes: new TextEncoder().encode(text),
  };
}
