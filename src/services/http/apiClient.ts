import type {AxiosRequestConfig, Method} from 'axios';
import type {
  ApiSchemas,
  PullResponse,
  PushRequest,
  ServerRow,
} from '../../types/api';
import type {Membership} from '../../types/session';
import {createHttpClient, type HttpClientOptions} from './httpClient';

/** A full page or batch on a 2G connection. */
const TRANSFER_TIMEOUT_MS = 60_000;
/** A photo of 2 megapixels on a 2G connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

type SessionResponse = ApiSchemas['SessionResponse'];
type StaffMember = ApiSchemas['StaffMember'];

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(options: HttpClientOptions) {
  const httpClient = createHttpClient(options);

  async function sendRequest<Body = void>(
    method: Method,
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    const response = await httpClient.request<Body>({method, url, ...config});
    return response.data;
  }

  return {
    auth: {
      requestCode: (data: ApiSchemas['CodeRequest']) =>
        sendRequest<ApiSchemas['CodeResponse']>('POST', '/auth/code', {data}),
      verifyCode: (data: ApiSchemas['VerifyRequest']) =>
        sendRequest<SessionResponse>('POST', '/auth/verify', {data}),
      listMemberships: () =>
        sendRequest<Membership[]>('GET', '/auth/memberships'),
      switchMembership: (data: ApiSchemas['SwitchRequest']) =>
        sendRequest<SessionResponse>('POST', '/auth/switch', {data}),
      signOut: () => sendRequest('POST', '/auth/sign-out'),
    },
    facilities: {
      createFacility: (data: ApiSchemas['CreateFacilityRequest']) =>
        sendRequest<SessionResponse>('POST', '/facilities', {data}),
    },
    members: {
      listMembers: () => sendRequest<StaffMember[]>('GET', '/members'),
      inviteMember: (data: ApiSchemas['InviteMemberRequest']) =>
        sendRequest<StaffMember>('POST', '/members', {data}),
      updateMember: (
        memberId: string,
        data: ApiSchemas['UpdateMemberRequest'],
      ) => sendRequest<StaffMember>('PATCH', `/members/${memberId}`, {data}),
      removeMember: (memberId: string) =>
        sendRequest('DELETE', `/members/${memberId}`),
      signOutMember: (memberId: string) =>
        sendRequest('POST', `/members/${memberId}/sign-out`),
    },
    sync: {
      pushItems: (data: PushRequest) =>
        sendRequest<ApiSchemas['PushResponse']>('POST', '/sync/push', {
          data,
          timeout: TRANSFER_TIMEOUT_MS,
        }),
      pullChanges: (since: string | null) =>
        sendRequest<PullResponse>('GET', '/sync/pull', {
          params: {since},
          timeout: TRANSFER_TIMEOUT_MS,
        }),
    },
    photos: {
      uploadPhoto: (data: FormData, signal?: AbortSignal) =>
        sendRequest<ServerRow<'photos'>>('POST', '/photos', {
          data,
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
        }),
    },
    push: {
      createRegistration: (data: ApiSchemas['PushRegistrationRequest']) =>
        sendRequest('POST', '/push/registrations', {data}),
      deleteRegistration: () => sendRequest('DELETE', '/push/registrations'),
      listMessages: () =>
        sendRequest<ApiSchemas['PushMessage'][]>('GET', '/push/messages'),
      acknowledgeMessage: (messageId: string) =>
        sendRequest('POST', `/push/messages/${messageId}/acknowledgement`),
    },
    server: {
      checkHealth: () => sendRequest('GET', '/health'),
    },
  };
}
