import { MAX_TITLE_LENGTH } from '../cards/card';
import { truncateText } from '../text/truncateText';
import { MAX_ATTACHMENT_BYTES } from './attachment';
import { FILE_EXTENSION } from './fileTypes';

const NOTICE_PREDICATES = {
  unsupportedType: 'can’t be attached. Choose a PDF, an image or a text file.',
  tooLarge: 'is over 25 MB. Choose a smaller file.',
  empty: 'is empty, so it wasn’t attached.',
  unreadable: 'couldn’t be read. It may be damaged, or not downloaded yet.',
  diskFull: 'wasn’t attached because your phone is out of space. Free some up and try again.',
  locked: 'is locked with a password. It’s attached, but can’t be previewed or searched.',
  notesTruncated: 'is attached in full. It’s too long for Notes, which hold its beginning.',
  notesFull: 'is attached in full. Notes have no room left for its text.',
};

export type ImportProblem = keyof typeof NOTICE_PREDICATES;

const MAX_NOTICE_NAME_LENGTH = 60;
/** A name that a camera, scanner or picker generated: "IMG_0042", "Screenshot 2027-01-09 at 09.41". */
const GENERATED_NAME =
  /^(?:img|pxl|dsc|image|photo|scan|screenshot|document)?(?:[\d\s_.:()-]|at|wa)*$|[\da-f]{8}(?:-[\da-f]{4}){3}/i;

export function describeImportProblem(problem: ImportProblem, fileName = ''): string {
  const shortName = truncateText(fileName, MAX_NOTICE_NAME_LENGTH);
  const quotedName = shortName === fileName ? `“${fileName}”` : `“${shortName}…”`;
  return `${fileName === '' ? 'This file' : quotedName} ${NOTICE_PREDICATES[problem]}`;
}

export function findSizeProblem(byteCount: number): ImportProblem | undefined {
  if (byteCount === 0) {
    return 'empty';
  }
  return byteCount > MAX_ATTACHMENT_BYTES ? 'tooLarge' : undefined;
}

/** "Boiler_warranty.pdf" gives "Boiler warranty". A generated name gives an empty title. */
export function suggestTitleFromFileName(fileName: string): string {
  const baseName = fileName.replace(FILE_EXTENSION, '');
  return GENERATED_NAME.test(baseName)
    ? ''
    : truncateText(baseName.replaceAll('_', ' ').trim(), MAX_TITLE_LENGTH);
}
