export type CaptureServices = object;
export type CaptureViews = object;
