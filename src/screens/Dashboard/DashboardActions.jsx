import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import { ROUTES } from '../../config/routes';

export default function DashboardActions({ canStartRound, onRound }) {
  const navigation = useNavigation();
  const tight = useWindowDimensions().width < 375;
  return (
    <>
      <ActionButton
        grow
        tight={tight}
        icon={tight ? undefined : 'playlist-check'}
        disabled={!canStartRound}
        onPress={onRound}
      >
        Log round
      </ActionButton>
      <ActionButton
        grow
        tight={tight}
        onPress={() => navigation.navigate(ROUTES.parallel)}
      >
        Parallel
      </ActionButton>
      <IconAction
        primary
        icon="plus"
        label="Add pack"
        onPress={() => navigation.navigate(ROUTES.packEditor)}
      />
    </>
  );
}
