import type {Channel, Customer, Facility} from '../types/entities';

/**
 * Predicts the channel of the customer's next message; null if none will be sent. Only the server
 * knows whether the customer has the app, so push is predicted last unless it is preferred.
 */
export function predictChannel(
  customer: Pick<Customer, 'phone' | 'preferredChannel'>,
  facility: Pick<Facility, 'channels'>,
  availableChannels: Channel[],
): Channel | null {
  if (customer.phone === null || customer.preferredChannel === 'none') {
    return null;
  }
  const candidates: Channel[] = [
    customer.preferredChannel,
    'whatsapp',
    'sms',
    'push',
  ];
  return (
    candidates.find(
      channel =>
        facility.channels[channel] && availableChannels.includes(channel),
    ) ?? null
  );
}
