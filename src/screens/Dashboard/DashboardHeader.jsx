import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import TextField from '../../components/common/TextField';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import { sizes } from '../../config/theme';

export default function DashboardHeader({ filter, selection }) {
  const navigation = useNavigation();
  const { selectedIds, select, endSelection } = selection;

  if (selectedIds) {
    const hasAll =
      selectedIds.length > 0 && selectedIds.length === filter.packIds.length;
    return (
      <TopBar title={`${selectedIds.length} selected`} onClose={endSelection}>
        <ActionButton
          small
          style={styles.selectAll}
          onPress={() => select(hasAll ? [] : filter.packIds)}
        >
          {hasAll ? 'Select none' : 'Select all'}
        </ActionButton>
      </TopBar>
    );
  }

  const selectButton = (
    <IconAction
      icon="checkbox-multiple-outline"
      label="Select packs"
      onPress={() => select([])}
    />
  );

  if (filter.query !== null) {
    return (
      <TopBar onClose={filter.endSearch}>
        <TextField
          autoFocus
          dense
          label="Search"
          placeholder="Label, note, LiPo, 6S"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={layout.fill}
          contentStyle={styles.search}
          value={filter.query}
          onChangeText={filter.setQuery}
        />
        {selectButton}
      </TopBar>
    );
  }

  return (
    <TopBar title="Stowvolt">
      <IconAction
        icon="magnify"
        label="Search"
        onPress={() => filter.setQuery('')}
      />
      {selectButton}
      <IconAction
        icon="cog"
        label="Settings"
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  selectAll: { marginRight: sizes.gap },
  search: { minHeight: sizes.touch },
});
