export function SuggestedCards(): null {
  return null;
}
