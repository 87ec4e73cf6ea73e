import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderReportRoutes(role: Role) {
  if (role !== 'owner') {
    return null;
  }
  return <Stack.Screen name="Reports" component={ReportsScreen} />;
}
