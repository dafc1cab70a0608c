export const PACK_STATEMENTS: string[] = [];
