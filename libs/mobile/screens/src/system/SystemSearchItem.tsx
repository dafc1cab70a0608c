export function SystemSearchItem(): null {
  return null;
}
