import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import StepChip from './StepChip';

const MIN_CHIP_WIDTH = 76;
const WIDTH_PER_CHARACTER = 10;

/** @param {{key, label, result?, spoken?, tone?, icon?}[]} props.steps */
export default function StepStrip({ steps, index, onJump }) {
  const list = useRef(null);
  // One width for all lets the list jump to a chip that it has not drawn.
  const longest = Math.max(...steps.map(step => step.label.length));
  const width = Math.max(MIN_CHIP_WIDTH, longest * WIDTH_PER_CHARACTER + 16);
  const pitch = width + sizes.gap;

  useEffect(() => {
    list.current.scrollToIndex({ index, viewPosition: 0.5 });
  }, [index]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="tablist"
      data={steps}
      getItemLayout={(_, at) => ({
        index: at,
        length: pitch,
        offset: sizes.gutter + pitch * at,
      })}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { key, ...step }, index: at }) => (
        <StepChip
          key={key}
          {...step}
          index={at}
          width={width}
          current={at === index}
          onPress={onJump}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { paddingLeft: sizes.gutter },
});
