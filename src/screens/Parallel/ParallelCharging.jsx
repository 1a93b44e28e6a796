import { SectionList, StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import Caption from '../../components/common/Caption';
import EmptyState from '../../components/common/EmptyState';
import FactRow from '../../components/common/FactRow';
import MutedText from '../../components/common/MutedText';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { PARALLEL_SPREAD } from '../../config/chemistries';
import { HOURS } from '../../config/limits';
import { ROUTES } from '../../config/routes';
import { useParallelPlan } from '../../hooks/useFleet';
import useMarking from '../../hooks/useMarking';
import { countOf, describeKind } from '../../utils/formatters';
import { formatCentivolts } from '../../utils/volts';
import MarkFeedback from '../Pack/MarkFeedback';
import UndoNotice from '../Pack/UndoNotice';
import BoardCard from './BoardCard';

const RULE = `Packs share a board when they have the same chemistry and cell count, and measured within ${formatCentivolts(PARALLEL_SPREAD)} V/cell of each other in the last ${HOURS.freshForParallel} hours.`;

const renderAlone = ({ item: { pack, perCell } }) => (
  <FactRow
    name={pack.label}
    fact={`${describeKind(pack)} · ${formatCentivolts(perCell)} V/cell`}
  />
);

const renderApart = ({ item: { pack, reason } }) => (
  <FactRow name={pack.label} fact={reason} />
);

export default function ParallelCharging({ navigation }) {
  const { groups, alone, apart } = useParallelPlan();
  const marking = useMarking();

  const unmeasured = apart.filter(({ isHazard }) => !isHazard);

  const sections = [
    {
      title: 'Can share a board',
      data: groups,
      keyExtractor: group => group.members[0].pack.id,
      renderItem: ({ item }) => (
        <BoardCard group={item} disabled={marking.busy} onMark={marking.mark} />
      ),
    },
    { title: 'No match: charge alone', data: alone, renderItem: renderAlone },
    {
      title: 'Keep off the board',
      data: apart.filter(({ isHazard }) => isHazard),
      renderItem: renderApart,
    },
    { title: 'Measure first', data: unmeasured, renderItem: renderApart },
  ].filter(section => section.data.length > 0);

  return (
    <>
      <TopBar title="Parallel charging" onBack={navigation.goBack} />
      {sections.length === 0 ? (
        <EmptyState
          icon="battery-charging"
          title="Every pack is full"
          message={RULE}
        />
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={item => item.pack.id}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={layout.content}
          ListHeaderComponent={
            <MutedText style={styles.rule}>{RULE}</MutedText>
          }
          renderSectionHeader={({ section }) => (
            <Caption role="heading">{section.title}</Caption>
          )}
        />
      )}
      <BottomBar
        notices={
          <>
            <MarkFeedback marking={marking} />
            <UndoNotice />
          </>
        }
      >
        {unmeasured.length > 0 && (
          <ActionButton
            grow
            icon="playlist-check"
            onPress={() =>
              navigation.navigate(ROUTES.logRound, {
                packIds: unmeasured.map(({ pack }) => pack.id),
              })
            }
          >{`Measure ${countOf(unmeasured.length, 'pack')}`}</ActionButton>
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ rule: { marginHorizontal: 4 } });
