/** Overrides the server's address, so that one web export serves any test server. */
export const API_URL_STORAGE_KEY = 'basta.dev.apiUrl';
export const DIRECTION_STORAGE_KEY = 'basta.dev.direction';
export const TOKENS_STORAGE_KEY = 'basta.dev.tokens';
/** The system's text size setting, such as 2 for 200%. */
export const FONT_SCALE_STORAGE_KEY = 'basta.dev.fontScale';
