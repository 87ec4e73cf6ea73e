import {useQuery} from '@tanstack/react-query';
import {
  extractOtpCode,
  listGatewayMessages,
} from '../../../test/support/devServer';
import type {GatewayMessage} from '../../../test/support/devServer';
import {SERVER_URL} from '../serverUrl';
import {RecordSection} from './RecordSection';
import {CHANNEL_LABELS} from './channelLabels';

const POLL_INTERVAL_MS = 1000;

function renderMessage(message: GatewayMessage) {
  return (
    <>
      <strong className="otp-code">{extractOtpCode(message)}</strong>
      <p className="caption">
        <span className="badge">{CHANNEL_LABELS[message.channel]}</span>
        {message.to}
      </p>
      <p>{message.text}</p>
    </>
  );
}

export function MessageSection() {
  const {data: messages = []} = useQuery({
    queryKey: ['messages'],
    queryFn: () => listGatewayMessages(SERVER_URL),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <RecordSection
      title="Messages"
      emptyText="Sign-in codes and messages to customers appear here."
      records={messages}
      renderRecord={renderMessage}
    />
  );
}
