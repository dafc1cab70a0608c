export function hasDuplicate<Item>(items: Item[], propertyName: keyof Item): boolean {
  return new Set(items.map((item) => item[propertyName])).size !== items.length;
}
