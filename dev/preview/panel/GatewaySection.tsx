import {useMutation, useQuery} from '@tanstack/react-query';
import type {Channel} from '../../../src/types/entities';
import {
  getGatewayModes,
  setGatewayModes,
} from '../../../test/support/devServer';
import type {GatewayModes} from '../../../test/support/devServer';
import {SERVER_URL} from '../serverUrl';
import {Section} from './Section';
import {SelectRow} from './SelectRow';
import {CHANNEL_LABELS} from './channelLabels';

const MODE_LABELS = {normal: 'Delivers', refuse: 'Refuses', slow: 'Slow'};

export function GatewaySection() {
  const {data: modes, refetch} = useQuery({
    queryKey: ['gatewayModes'],
    queryFn: () => getGatewayModes(SERVER_URL),
  });
  const modeMutation = useMutation({
    mutationFn: (changes: Partial<GatewayModes>) =>
      setGatewayModes(SERVER_URL, changes),
    onSettled: () => refetch(),
  });
  if (!modes) {
    return null;
  }
  return (
    <Section title="Gateways">
      {(Object.keys(modes) as Channel[]).map(channel => (
        <SelectRow
          key={channel}
          label={CHANNEL_LABELS[channel]}
          value={modes[channel]}
          optionLabels={MODE_LABELS}
          onChange={mode => modeMutation.mutate({[channel]: mode})}
        />
      ))}
    </Section>
  );
}
