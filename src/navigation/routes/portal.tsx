import {MyLotsScreen} from '../../screens/portal/MyLotsScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderPortalRoutes(role: Role) {
  return (
    role === 'customer' && (
      <Stack.Screen name="MyLots" component={MyLotsScreen} />
    )
  );
}
