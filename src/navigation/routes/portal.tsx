import {MyLotsScreen} from '../../screens/portal/MyLotsScreen';
import {MyStatementScreen} from '../../screens/portal/MyStatementScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderPortalRoutes(role: Role) {
  if (role !== 'customer') {
    return null;
  }
  return (
    <>
      <Stack.Screen name="MyLots" component={MyLotsScreen} />
      <Stack.Screen name="MyStatement" component={MyStatementScreen} />
    </>
  );
}
