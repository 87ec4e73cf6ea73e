import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {SlidingModal, useSheet} from '../components';
import {DrawerContext} from '../context/DrawerContext';
import {makeStyles} from '../theme';
import {DrawerMenu, type DrawerDestination} from './DrawerMenu';
import {isDrawerRoute} from './drawerItems';

export interface DrawerLayoutProps extends PropsWithChildren {
  state: NavigationState;
  navigation: {dispatch(action: NavigationAction): void};
}

/** Keeps the home screen under every other drawer route, so that Back returns to it. */
function createNavigationAction(
  {routes}: NavigationState,
  name: DrawerDestination,
): NavigationAction {
  const [homeRoute] = routes;
  if (!homeRoute || !isDrawerRoute(name)) {
    return CommonActions.navigate(name);
  }
  const home = {key: homeRoute.key, name: homeRoute.name};
  const destination = {
    key: routes.find(route => route.name === name)?.key,
    name,
  };
  const nextRoutes = name === home.name ? [home] : [home, destination];
  return CommonActions.reset({
    index: nextRoutes.length - 1,
    routes: nextRoutes,
  });
}

export function DrawerLayout({state, navigation, children}: DrawerLayoutProps) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const drawer = useSheet();

  function openDestination(name: DrawerDestination) {
    drawer.close();
    navigation.dispatch(createNavigationAction(state, name));
  }

  return (
    <DrawerContext value={drawer.open}>
      {children}
      <SlidingModal
        {...drawer.props}
        label={t('menu')}
        edge="left"
        panelStyle={styles.panel}>
        <DrawerMenu
          activeRouteName={state.routes[state.index]?.name}
          onSelect={openDestination}
        />
      </SlidingModal>
    </DrawerContext>
  );
}

const useStyles = makeStyles(({colors}) => ({
  panel: {width: '85%', maxWidth: 312, backgroundColor: colors.card},
}));
