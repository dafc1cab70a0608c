export function HelpSection(): null {
  return null;
}
