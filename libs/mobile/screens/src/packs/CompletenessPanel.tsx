export function CompletenessPanel(): null {
  return null;
}
