export function BrowsePacksButton(): null {
  return null;
}
