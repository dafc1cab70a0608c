/** Uses decimal units, as the phones' own settings do: "12 KB", "3.4 MB", "1.2 GB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) {
    return `${(byteCount / 1e9).toFixed(1)} GB`;
  }
  if (byteCount >= 1e6) {
    return `${(byteCount / 1e6).toFixed(1)} MB`;
  }
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
