import type {Platform} from '../../types/platform';
import type {Session} from '../../types/session';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';

export async function loadSession({
  secureStorage,
}: Platform): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveSession(
  {secureStorage}: Pick<Platform, 'secureStorage'>,
  session: Session,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession({secureStorage}: Platform): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

export async function loadServerUrl({
  preferences,
  defaultServerUrl,
}: Platform): Promise<string> {
  return (await preferences.getItem(SERVER_URL_KEY)) ?? defaultServerUrl;
}

export function saveServerUrl(
  {preferences}: Platform,
  serverUrl: string,
): Promise<void> {
  return preferences.setItem(SERVER_URL_KEY, serverUrl);
}
