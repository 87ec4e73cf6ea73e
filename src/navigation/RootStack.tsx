import {useFacilityProfile} from '../context/FacilityContext';
import {DrawerLayout, type DrawerLayoutProps} from './DrawerLayout';
import {Stack} from './Stack';
import {DRAWER_ROUTES, isDrawerRoute} from './drawerItems';
import {renderAccountRoutes} from './routes/account';
import {renderBatchRoutes} from './routes/batch';
import {renderCsvRoutes} from './routes/csv';
import {renderCustomerRoutes} from './routes/customers';
import {renderLotRoutes} from './routes/lots';
import {renderPhotoRoutes} from './routes/photos';
import {renderPortalRoutes} from './routes/portal';
import {renderPrintingRoutes} from './routes/printing';
import {renderReportRoutes} from './routes/reports';
import {renderSettingsRoutes} from './routes/settings';

/** The screens of a signed-in member. A route that the role may not open is not registered. */
export function RootStack() {
  const {role} = useFacilityProfile().member;
  return (
    <Stack.Navigator
      initialRouteName={DRAWER_ROUTES[role][0]}
      layout={renderDrawerLayout}
      screenOptions={({route}) => ({
        headerShown: false,
        animation: isDrawerRoute(route.name) ? 'none' : 'default',
        // From iOS 26 a swipe anywhere goes back, including the one that closes a row's actions.
        gestureEnabled: !isDrawerRoute(route.name),
      })}>
      {renderLotRoutes(role)}
      {renderPortalRoutes(role)}
      {renderBatchRoutes(role)}
      {renderCustomerRoutes(role)}
      {renderReportRoutes(role)}
      {renderSettingsRoutes(role)}
      {renderPhotoRoutes(role)}
      {renderPrintingRoutes(role)}
      {renderCsvRoutes(role)}
      {renderAccountRoutes()}
    </Stack.Navigator>
  );
}

function renderDrawerLayout(layoutProps: DrawerLayoutProps) {
  return <DrawerLayout {...layoutProps} />;
}
