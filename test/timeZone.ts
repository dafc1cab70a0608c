/** Sets the process's IANA time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
}
