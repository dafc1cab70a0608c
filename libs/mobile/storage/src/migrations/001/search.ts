export const SEARCH_STATEMENTS: string[] = [];
