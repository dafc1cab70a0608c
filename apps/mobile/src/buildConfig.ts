export const BUILD_CONFIG = { serverUrl: '' };
