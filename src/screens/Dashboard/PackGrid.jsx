import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import PackTile from '../../components/cards/PackTile';
import { sizes } from '../../config/theme';
import usePulse from '../../hooks/usePulse';
import useTile from '../../hooks/useTile';
import RetiredLink from '../Pack/RetiredLink';

const CELL_PADDING = 5;

// A row's key is made of its tiles' keys. Keyed by pack, every row after a tile
// that a save has moved would be mounted anew.
const keyByPlace = (_, index) => String(index);

const GridCell = memo(function GridCell({
  packId,
  onPress,
  onDetails,
  ...props
}) {
  return (
    <View style={styles.cell}>
      <PackTile
        {...useTile(packId)}
        {...props}
        onPress={() => onPress(packId)}
        onDetails={() => onDetails(packId)}
      />
    </View>
  );
});

export default memo(function PackGrid({
  packIds,
  hasRedTiles,
  selectedIds,
  onPress,
  onDetails,
}) {
  const pulse = usePulse(hasRedTiles);
  return (
    <FlatList
      testID="grid"
      data={packIds}
      keyExtractor={keyByPlace}
      numColumns={2}
      initialNumToRender={5}
      maxToRenderPerBatch={1}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListFooterComponent={RetiredLink}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: packId }) => (
        <GridCell
          packId={packId}
          pulse={pulse}
          selected={selectedIds?.includes(packId)}
          onPress={onPress}
          onDetails={onDetails}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter - CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  footer: { paddingHorizontal: CELL_PADDING },
});
