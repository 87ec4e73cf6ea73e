import {EditLotScreen} from '../../screens/intake/EditLotScreen';
import {NewLotScreen} from '../../screens/intake/NewLotScreen';
import {LotDetailScreen} from '../../screens/lots/LotDetailScreen';
import {LotsScreen} from '../../screens/lots/LotsScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderLotRoutes(role: Role) {
  return (
    <>
      {role !== 'customer' && (
        <>
          <Stack.Screen name="Lots" component={LotsScreen} />
          <Stack.Screen name="NewLot" component={NewLotScreen} />
          <Stack.Screen name="EditLot" component={EditLotScreen} />
        </>
      )}
      <Stack.Screen name="LotDetail" component={LotDetailScreen} />
    </>
  );
}
