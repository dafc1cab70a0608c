export * from './attachment';
export * from './attachmentPaths';
export * from './describeAttachment';
export * from './fileTypes';
export * from './importRules';
export * from './recognizedText';
export * from './textFiles';
export * from './capturedText';
