/** `npm run dev` serves here. Android reaches it after `adb reverse tcp:8000 tcp:8000`. */
export const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8000';

/** The team's HTTPS address. While it is empty, sign-in asks the user for one. */
export const RELEASE_SERVER_URL = '';
