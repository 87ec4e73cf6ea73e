import {AccountScreen} from '../../screens/account/AccountScreen';
import {OutboxScreen} from '../../screens/outbox/OutboxScreen';
import {Stack} from '../Stack';

export function renderAccountRoutes() {
  return (
    <>
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
    </>
  );
}
