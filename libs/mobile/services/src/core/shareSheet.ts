export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<ShareOutcome>;
  /** `path` must be inside the cache directory. The recipient sees its file name. */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
}
