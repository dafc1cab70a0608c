export function PacksButton(): null {
  return null;
}
