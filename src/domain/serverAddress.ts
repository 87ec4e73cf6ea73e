import type {ParseResult} from './inputErrors';

// React Native's `URL` does not validate. The groups are scheme, host, port and path.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(\/[\w./~%-]*)?$/i;
const LOCAL_HOST_PATTERN =
  /^(?:localhost|.+\.local|\[::1\]|(?:(?:10|127)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/i;
const MAX_PORT = 65_535;

/**
 * Normalizes a typed address to a base URL without a trailing slash. Plain HTTP would expose
 * the session token, so only a host on the local network may use it, and does by default.
 */
export function parseServerAddress(text: string): ParseResult<string> {
  const [, typedScheme, host, port, path = ''] =
    ADDRESS_PATTERN.exec(text.trim()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    return {error: 'serverAddressInvalid'};
  }
  const isLocalHost = LOCAL_HOST_PATTERN.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost ? 'http' : 'https');
  if (scheme === 'http' && !isLocalHost) {
    return {error: 'serverAddressInsecure'};
  }
  const authority = host.toLowerCase() + (port ? `:${port}` : '');
  return {value: `${scheme}://${authority}${path.replace(/\/+$/, '')}`};
}
