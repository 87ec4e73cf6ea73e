import type {ErrorCode} from '../../../src/types/api';
import type {StubResponse} from '../../fakes/FakeNetwork';
import type {FakePlatform} from '../../fakes/createFakePlatform';

/** Answers each path in `responsesByPath`, and drops every other request. */
export function stubServer(
  platform: FakePlatform,
  responsesByPath: Record<string, StubResponse>,
) {
  platform.network.interceptRequest = ({url = ''}) =>
    responsesByPath[url] ?? 'dropRequest';
}

export function buildErrorResponse(
  status: number,
  errorCode: ErrorCode,
): StubResponse {
  return {status, body: {errorCode, detail: errorCode}};
}

export function listRequestBodies(platform: FakePlatform, path: string) {
  return platform.network.requests
    .filter(({url}) => url === path)
    .map(({data}) => JSON.parse(data));
}
