import { FlatList, StyleSheet, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import { useRetiredPacks } from '../../hooks/useFleet';
import usePackActions from '../../hooks/usePackActions';
import useTask from '../../hooks/useTask';
import { describeKind } from '../../utils/formatters';

export default function RetiredPacks({ navigation }) {
  const packs = useRetiredPacks();
  const { bringBack } = usePackActions();
  const { problem, run } = useTask();

  return (
    <>
      <TopBar title="Retired packs" onBack={navigation.goBack} />
      {packs.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title="No retired packs"
          message="Retire a pack from its details. It leaves the Dashboard and keeps its history here."
        />
      ) : (
        <FlatList
          data={packs}
          contentContainerStyle={layout.content}
          renderItem={({ item: pack }) => (
            <View style={[layout.row, styles.pack]}>
              <ListRow
                icon="archive-outline"
                title={pack.label}
                detail={describeKind(pack)}
                style={layout.fill}
                onPress={() =>
                  navigation.navigate(ROUTES.packDetail, { packId: pack.id })
                }
              />
              <ActionButton
                small
                accessibilityLabel={`Bring back ${pack.label}`}
                onPress={() => run(() => bringBack(pack.id))}
              >
                Bring back
              </ActionButton>
            </View>
          )}
        />
      )}
      <BottomBar notices={<Notice message={problem} />} />
    </>
  );
}

const styles = StyleSheet.create({ pack: { alignItems: 'center' } });
