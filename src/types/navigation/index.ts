import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AccountParamList} from './account';
import type {BatchParamList} from './batch';
import type {CsvParamList} from './csv';
import type {CustomerParamList} from './customers';
import type {LotParamList} from './lots';
import type {PhotoParamList} from './photos';
import type {PortalParamList} from './portal';
import type {PrintingParamList} from './printing';
import type {ReportParamList} from './reports';
import type {SettingsParamList} from './settings';

export type RootStackParamList = AccountParamList &
  BatchParamList &
  CsvParamList &
  CustomerParamList &
  LotParamList &
  PhotoParamList &
  PortalParamList &
  PrintingParamList &
  ReportParamList &
  SettingsParamList;

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** For `useNavigation<RootNavigation>()`, where a component needs `replace` or `popTo`. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
