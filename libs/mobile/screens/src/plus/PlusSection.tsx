export function PlusSection(): null {
  return null;
}
