import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import IconAction from '../../components/common/IconAction';
import BottomBar from '../../components/layout/BottomBar';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import RetiredLink from '../Pack/RetiredLink';

export default function EmptyDashboard() {
  const navigation = useNavigation();
  return (
    <>
      <TopBar title="Stowvolt">
        <IconAction
          icon="cog"
          label="Settings"
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </TopBar>
      <EmptyState
        title="No packs yet"
        message="Log a voltage after each flight and see which packs to charge, discharge or leave alone."
      />
      <BottomBar stacked>
        <RetiredLink />
        <ActionButton onPress={() => navigation.navigate(ROUTES.records)}>
          Back up, export, import
        </ActionButton>
        <ActionButton
          primary
          icon="plus"
          onPress={() => navigation.navigate(ROUTES.packEditor)}
        >
          Add your first pack
        </ActionButton>
      </BottomBar>
    </>
  );
}
