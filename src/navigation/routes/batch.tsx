import {BatchDryWeightsScreen} from '../../screens/batch/BatchDryWeightsScreen';
import {BatchSelectionScreen} from '../../screens/batch/BatchSelectionScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderBatchRoutes(role: Role) {
  if (role === 'customer') {
    return null;
  }
  return (
    <>
      <Stack.Screen name="BatchSelection" component={BatchSelectionScreen} />
      <Stack.Screen name="BatchDryWeights" component={BatchDryWeightsScreen} />
    </>
  );
}
