const API_PORT = 8000;

export function buildApiUrl(hostname) {
  return `http://${hostname}:${API_PORT}`;
}
