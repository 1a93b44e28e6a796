import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import StepChip from './StepChip';

// Widths known ahead let the list jump to a chip that it has not drawn.
const widthOf = label => Math.max(76, label.length * 9 + 24);

function layOut(steps) {
  let end = sizes.gutter;
  return steps.map(({ label }, index) => {
    const offset = end;
    end += widthOf(label) + sizes.gap;
    return { index, offset, length: end - offset };
  });
}

/** @param {{key, label, result?, spoken?, tone?, icon?}[]} props.steps */
export default function StepStrip({ steps, index, onJump }) {
  const list = useRef(null);
  const [isMeasured, setMeasured] = useState(false);
  const layouts = layOut(steps);

  useEffect(() => {
    if (isMeasured) {
      list.current.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [index, isMeasured]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="tablist"
      data={steps}
      getItemLayout={(_, at) => layouts[at]}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onLayout={() => setMeasured(true)}
      renderItem={({ item: { key, ...step }, index: at }) => (
        <StepChip
          key={key}
          {...step}
          index={at}
          width={widthOf(step.label)}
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
