import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import Glyph from '../../components/common/Glyph';
import { TONES } from '../../config/statuses';
import { colors, fontScaleCaps, sizes } from '../../config/theme';

export default function ToneCounts({ groups, chosen, onToggle }) {
  return (
    <View style={styles.counts}>
      {groups.map(({ tone, packs }) => {
        const on = tone === chosen;
        const color = colors[tone];
        return (
          <TouchableRipple
            key={tone}
            borderless
            role="checkbox"
            aria-checked={on}
            aria-label={`${TONES[tone].name}: ${packs.length}`}
            accessibilityHint="Shows only these packs"
            style={[
              styles.count,
              { borderColor: color },
              on && { backgroundColor: color },
            ]}
            onPress={() => onToggle(tone)}
          >
            <View style={styles.content}>
              <Glyph
                name={TONES[tone].icon}
                size={22}
                color={on ? colors.textOnFill : color}
              />
              <Text
                variant="titleLarge"
                maxFontSizeMultiplier={fontScaleCaps.fixed}
                style={on && styles.onFill}
              >
                {packs.length}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    gap: sizes.gap,
    paddingHorizontal: sizes.gutter,
    paddingBottom: sizes.gap,
  },
  count: {
    flex: 1,
    height: sizes.touch,
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  onFill: { color: colors.textOnFill },
});
