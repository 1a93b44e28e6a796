import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ReturnShield from '../../components/layout/ReturnShield';
import Screen from '../../components/layout/Screen';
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

const Stack = createNativeStackNavigator();

// A numpad that is still sliding in takes the first digit on the wrong key.
const AT_ONCE = { animation: 'none' };

const screenLayout = ({ children }) => (
  <Screen>
    {children}
    <ReturnShield />
  </Screen>
);

export default function AppStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
    >
      <Stack.Screen name={ROUTES.dashboard} component={Dashboard} />
      <Stack.Screen
        name={ROUTES.quickLog}
        component={QuickLog}
        options={AT_ONCE}
      />
      <Stack.Screen
        name={ROUTES.logRound}
        component={LogRound}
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
