export function GeneralSection(): null {
  return null;
}
