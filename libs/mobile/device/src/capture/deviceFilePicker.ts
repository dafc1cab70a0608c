import { findFileType } from '@holdall/domain';
import type { FilePicker, FileSystem, ImageResizer, PickedFile } from '@holdall/services';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';

const FILE_URI_PREFIX = 'file://';
/** The formats in which a phone's camera records its location. */
const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const MAX_PHOTO_PIXEL_COUNT = 4_032 * 3_024;

function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function pickDocuments(maxCount: number): Promise<DocumentPickerResponse[]> {
  // Each text format has its own MIME type on Android, and conforms to one of two types on iOS.
  const textTypes =
    Platform.OS === 'android' ? ['text/*'] : [types.plainText, 'public.delimited-values-text'];
  try {
    return await pick({
      type: [types.pdf, types.images, ...textTypes],
      allowMultiSelection: maxCount > 1,
    });
  } catch (error) {
    if (isPickerCancellation(error)) {
      return [];
    }
    throw error;
  }
}

/** The system's photo picker needs no permission. */
async function pickPhotos(maxCount: number): Promise<Asset[]> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Otherwise iOS can deliver HEIC data, which the library labels as JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return assets ?? [];
}

/** Bounds the area and not the long side, so that a scrolling screenshot stays legible. */
function getMaxDimension({ width = 1, height = 1 }: Asset): number {
  const aspectRatio = Math.max(width, height, 1) / Math.max(Math.min(width, height), 1);
  return Math.round(Math.sqrt(MAX_PHOTO_PIXEL_COUNT * aspectRatio));
}

/** Brings the content of a picked `uri` to `targetPath`. It works once for each pick. */
export async function transferDocument(
  fileSystem: FileSystem,
  uri: string,
  targetPath: string,
): Promise<void> {
  // The provider's name can contain a path separator, so the copy gets a fixed one.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = decodeFileUri(copy.localUri);
  try {
    await fileSystem.moveFile(copyPath, targetPath);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await fileSystem.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export function createDeviceFilePicker(
  fileSystem: FileSystem,
  imageResizer: ImageResizer,
): FilePicker {
  /** iOS always hands over a copy. On Android, a URI outside the cache is the user's own file. */
  async function deleteTemporaryCopy(uri: string): Promise<void> {
    const cacheUri = fileSystem.getFileUri(`${fileSystem.getCacheDirectory()}/`);
    if (Platform.OS === 'ios' || uri.startsWith(cacheUri)) {
      await fileSystem.deletePath(decodeFileUri(uri));
    }
  }

  function describeDocument({ uri, name, type, size }: DocumentPickerResponse): PickedFile {
    return {
      name: name ?? '',
      mimeType: type ?? '',
      reportedByteCount: size ?? undefined,
      transferTo: (targetPath) => transferDocument(fileSystem, uri, targetPath),
      releaseFile: () => deleteTemporaryCopy(uri),
    };
  }

  /** Re-encodes a camera photo, because the picker of iOS leaves its location in it. */
  function describePhoto(asset: Asset): PickedFile {
    const { uri = '', fileName = '', type = '', fileSize } = asset;
    // iOS reports the unregistered type "image/jpg".
    const mimeType = findFileType(fileName, type)?.mime ?? type;
    const isCameraPhoto = CAMERA_MIME_TYPES.includes(mimeType);
    return {
      // The picker generates `fileName`.
      name: '',
      mimeType: isCameraPhoto ? 'image/jpeg' : mimeType,
      reportedByteCount: fileSize,
      transferTo: (targetPath) =>
        isCameraPhoto
          ? imageResizer.resizeImage(decodeFileUri(uri), targetPath, getMaxDimension(asset))
          : fileSystem.copyFile(decodeFileUri(uri), targetPath),
      releaseFile: () => deleteTemporaryCopy(uri),
    };
  }

  return {
    pickFiles: async (source, maxCount) =>
      source === 'photos'
        ? (await pickPhotos(maxCount)).map(describePhoto)
        : (await pickDocuments(maxCount)).map(describeDocument),
  };
}
