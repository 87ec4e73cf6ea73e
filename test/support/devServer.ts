import axios from 'axios';
import type {SessionManager} from '../../src/services/session/SessionManager';
import type {Channel, Role} from '../../src/types/entities';

export interface TestLogin {
  role: Role;
  name: string;
  phone: string;
}

export interface GatewayMessage {
  channel: Channel;
  to: string;
  text: string;
}

export type GatewayModes = Record<Channel, 'normal' | 'refuse' | 'slow'>;

/** Returns the logins of the sample facility. */
export async function listTestLogins(serverUrl: string): Promise<TestLogin[]> {
  return (await axios.get(`${serverUrl}/dev/logins`)).data;
}

/** Returns what the fake gateways sent to `phone`, or to anyone, oldest first. */
export async function listGatewayMessages(
  serverUrl: string,
  phone?: string,
): Promise<GatewayMessage[]> {
  return (await axios.get(`${serverUrl}/dev/messages`, {params: {phone}})).data;
}

export async function getGatewayModes(
  serverUrl: string,
): Promise<GatewayModes> {
  return (await axios.get(`${serverUrl}/dev/gateways`)).data;
}

/** Sets how the fake gateways treat `phone`, or else every recipient. */
export async function setGatewayModes(
  serverUrl: string,
  modes: Partial<GatewayModes>,
  phone?: string,
): Promise<void> {
  await axios.put(`${serverUrl}/dev/gateways`, modes, {params: {phone}});
}

export function extractOtpCode({text}: GatewayMessage): string | undefined {
  return text.match(/\b\d{6}\b/)?.[0];
}

export async function readLatestOtpCode(
  serverUrl: string,
  phone: string,
): Promise<string> {
  const messages = await listGatewayMessages(serverUrl, phone);
  const otpCode = messages.map(extractOtpCode).findLast(Boolean);
  if (!otpCode) {
    throw new Error(`No sign-in code was sent to ${phone}`);
  }
  return otpCode;
}

/** Does what the sign-in screens do, with the code from the fake SMS gateway. */
export async function signInWithCode(
  sessionManager: SessionManager,
  phone: string,
): Promise<void> {
  await sessionManager.restoreSession();
  await sessionManager.requestCode(phone);
  const otpCode = await readLatestOtpCode(
    sessionManager.serverUrl.getState(),
    phone,
  );
  await sessionManager.verifyCode({phone, otpCode, isNewOwner: false});
}
