/** `reason` is user-facing text that names the cause. */
export type ParseResult = { ok: true; value: string } | { ok: false; reason: string };
