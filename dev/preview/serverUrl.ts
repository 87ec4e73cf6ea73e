/** The `server` query parameter overrides the address, as the end-to-end tests do. */
export const SERVER_URL =
  new URLSearchParams(window.location.search).get('server') ??
  'http://127.0.0.1:8000';
