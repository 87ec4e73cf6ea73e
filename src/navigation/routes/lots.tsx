import {LotsScreen} from '../../screens/lots/LotsScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderLotRoutes(role: Role) {
  return (
    role !== 'customer' && <Stack.Screen name="Lots" component={LotsScreen} />
  );
}
