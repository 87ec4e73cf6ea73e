import type {ExternalApps} from '../types/platform';

/** The channels on which the user can send a message from this device. */
export const DEVICE_CHANNELS = ['sms', 'whatsapp'] as const;
export type DeviceChannel = (typeof DEVICE_CHANNELS)[number];

/** Opens the app of `channel` with `text` filled in. Rejects if that app is not installed. */
export function composeMessage(
  externalApps: ExternalApps,
  channel: DeviceChannel,
  phone: string,
  text: string,
): Promise<void> {
  return channel === 'sms'
    ? externalApps.composeSms(phone, text)
    : externalApps.composeWhatsAppMessage(phone, text);
}
