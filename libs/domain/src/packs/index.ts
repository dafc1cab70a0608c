export function findPackItemId(templateId: string | undefined): string | undefined {
  void templateId;
  return undefined;
}
