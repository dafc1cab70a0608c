export * from './attachment';
export * from './attachmentPaths';
export * from './describeAttachment';
export { FILE_TYPES, findFileType, getFileExtension, type FileType } from './fileTypes';
export * from './importRules';
export * from './recognizedText';
export * from './textFiles';
export * from './capturedText';
