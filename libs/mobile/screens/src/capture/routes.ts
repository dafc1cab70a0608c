export const CAPTURE_ROUTES = {};
