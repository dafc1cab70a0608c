export { copyAttachment, createPhotoAttachment } from './draftAttachments';
export * from './importFiles';
export * from './previews';
export { recognizePage, type RecognizedPage } from './recognizeText';
export { requestSpeechPermission, selectIsSpeechAvailable } from './speech';
export * from './viewAttachments';
