export const SYSTEM_ROUTES = {};
