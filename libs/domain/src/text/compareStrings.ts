/** Orders by code unit, which is chronological for calendar dates and UTC ISO instants. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
