import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Screen from '../../components/layout/Screen';
import TapShield from '../../components/layout/TapShield';
import { ROUTES } from '../../config/routes';
import Dashboard from '../../screens/Dashboard/Dashboard';
import CellCheck from '../../screens/Log/CellCheck';
import LogRound from '../../screens/Log/LogRound';
import QuickLog from '../../screens/Log/QuickLog';
import PackDetail from '../../screens/Pack/PackDetail';
import PackEditor from '../../screens/Pack/PackEditor';
import RetiredPacks from '../../screens/Pack/RetiredPacks';
import ParallelCharging from '../../screens/Parallel/ParallelCharging';
import Records from '../../screens/Records/Records';
import Paywall from '../../screens/Settings/Paywall';
import Settings from '../../screens/Settings/Settings';
import DoubleTapGuard from '../DoubleTapGuard';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, as a thumb sliding off a key would.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// A numpad that is still sliding in takes the first digit on the wrong key.
const AT_ONCE = { animation: 'none' };

const screenLayout = ({ children }) => (
  <Screen>
    {children}
    <DoubleTapGuard />
  </Screen>
);

// A round takes keys straight after each save, so it guards only against a second
// tap on "Log round", which would land on Skip.
const roundLayout = ({ children }) => (
  <Screen>
    {children}
    <TapShield foot />
  </Screen>
);

export default function AppStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
      <Stack.Screen name={ROUTES.dashboard} component={Dashboard} />
      <Stack.Screen
        name={ROUTES.quickLog}
        component={QuickLog}
        options={AT_ONCE}
      />
      <Stack.Screen
        name={ROUTES.logRound}
        component={LogRound}
        layout={roundLayout}
        options={AT_ONCE}
      />
      <Stack.Screen
        name={ROUTES.cellCheck}
        component={CellCheck}
        options={AT_ONCE}
      />
      <Stack.Screen name={ROUTES.packDetail} component={PackDetail} />
      <Stack.Screen name={ROUTES.packEditor} component={PackEditor} />
      <Stack.Screen name={ROUTES.retiredPacks} component={RetiredPacks} />
      <Stack.Screen name={ROUTES.parallel} component={ParallelCharging} />
      <Stack.Screen name={ROUTES.settings} component={Settings} />
      <Stack.Screen name={ROUTES.paywall} component={Paywall} />
      <Stack.Screen name={ROUTES.records} component={Records} />
    </Stack.Navigator>
  );
}
