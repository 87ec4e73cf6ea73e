import axios from 'axios';

/** The `server` query parameter overrides the address, as the end-to-end tests do. */
export const SERVER_URL =
  new URLSearchParams(window.location.search).get('server') ??
  'http://127.0.0.1:8000';

/** The development server's own endpoints. Airplane mode does not affect them. */
export const devServer = axios.create({baseURL: `${SERVER_URL}/dev`});
