import type {IconName} from '../components';
import type {Role} from '../types/entities';
import type {RouteName} from '../types/navigation';

export const DRAWER_ICONS = {
  Lots: 'sack',
  Customers: 'account-group-outline',
  Reports: 'chart-bar',
  Printers: 'printer-outline',
  FacilitySettings: 'cog-outline',
  Staff: 'badge-account-outline',
  MyLots: 'sack',
  MyStatement: 'file-document-outline',
} satisfies Partial<Record<RouteName, IconName>>;

export type DrawerRouteName = keyof typeof DRAWER_ICONS;

/** Each role's drawer. The first route is its home screen. */
export const DRAWER_ROUTES = {
  owner: [
    'Lots',
    'Customers',
    'Reports',
    'Printers',
    'FacilitySettings',
    'Staff',
  ],
  staff: ['Lots', 'Customers', 'Printers'],
  customer: ['MyLots', 'MyStatement'],
} as const satisfies Record<Role, DrawerRouteName[]>;

export function isDrawerRoute(routeName: string): routeName is DrawerRouteName {
  return routeName in DRAWER_ICONS;
}
