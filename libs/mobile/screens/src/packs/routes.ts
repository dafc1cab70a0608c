export const PACK_ROUTES = {};
