import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { ROUTES } from '../config/routes';
import { navigationTheme } from '../config/theme';
import useAlertPress from '../hooks/useAlertPress';
import AppStack from './stacks/AppStack';

export default memo(function ScreenRouter() {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);

  const openAlert = useCallback(
    pack => {
      const [dashboard] = navigation.getRootState().routes;
      const routes = pack
        ? [dashboard, { name: ROUTES.quickLog, params: { packId: pack.id } }]
        : [dashboard];
      navigation.reset({ index: routes.length - 1, routes });
    },
    [navigation],
  );
  useAlertPress(isReady && openAlert);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <AppStack />
    </NavigationContainer>
  );
});
