import type { AttachmentKind } from './attachment';

interface FileType {
  kind: AttachmentKind;
  mime: string;
  /** The first is used for stored files. */
  extensions: readonly string[];
}

const FILE_TYPES: readonly FileType[] = [
  { kind: 'pdf', mime: 'application/pdf', extensions: ['pdf'] },
  { kind: 'image', mime: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jfif'] },
  { kind: 'image', mime: 'image/png', extensions: ['png'] },
  { kind: 'image', mime: 'image/heic', extensions: ['heic'] },
  { kind: 'image', mime: 'image/heif', extensions: ['heif'] },
  { kind: 'image', mime: 'image/webp', extensions: ['webp'] },
  { kind: 'image', mime: 'image/avif', extensions: ['avif'] },
  { kind: 'image', mime: 'image/gif', extensions: ['gif'] },
  { kind: 'image', mime: 'image/bmp', extensions: ['bmp'] },
  { kind: 'image', mime: 'image/tiff', extensions: ['tiff', 'tif'] },
  { kind: 'text', mime: 'text/plain', extensions: ['txt', 'text', 'log'] },
  { kind: 'text', mime: 'text/csv', extensions: ['csv'] },
  { kind: 'text', mime: 'text/tab-separated-values', extensions: ['tsv'] },
  { kind: 'text', mime: 'text/markdown', extensions: ['md', 'markdown'] },
];

/** The ".pdf" of "Policy 2027.pdf". */
export const FILE_EXTENSION = /\.([a-z][a-z0-9]*)$/i;

/** The extension decides when `mimeType` is missing or generic, as it is from many mail apps. */
export function findFileType(name: string, mimeType: string): FileType | undefined {
  const mime = mimeType.split(';')[0]?.trim().toLowerCase();
  const extension = FILE_EXTENSION.exec(name.trim())?.[1]?.toLowerCase() ?? '';
  return (
    FILE_TYPES.find((fileType) => fileType.mime === mime) ??
    FILE_TYPES.find((fileType) => fileType.extensions.includes(extension))
  );
}

export function getFileExtension(mime: string): string {
  return findFileType('', mime)?.extensions[0] ?? 'bin';
}
