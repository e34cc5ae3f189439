export const API_PORT = 3100;
export const PREVIEW_PORT = 5273;
export const API_BASE_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
