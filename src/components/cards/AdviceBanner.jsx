import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { colors, fontScaleCaps, sizes } from '../../config/theme';
import Announced from '../common/Announced';
import Glyph from '../common/Glyph';

/**
 * A verdict, filled with its colour, or a prompt or problem in outline.
 * @param {{icon, title, detail?, tone?, warnings?, isProblem?}} props.banner
 */
export default function AdviceBanner({ banner, dense, children }) {
  const { tone, icon, title, isProblem, warnings = [] } = banner;
  const detail = [...warnings, banner.detail].filter(Boolean).join(' · ');
  const color = tone ? colors.textOnFill : colors.text;
  const crowded = Boolean(children) || warnings.length > 0 || title.length > 28;
  const [roomyVariant, crowdedVariant] = dense
    ? ['labelMedium', 'titleSmall']
    : ['titleLarge', 'titleMedium'];
  const maxScale = dense ? 1 : fontScaleCaps.fixed;

  return (
    <View
      testID="advice"
      style={[
        styles.banner,
        dense && styles.dense,
        isProblem && styles.problem,
        tone && { backgroundColor: colors[tone], borderColor: colors[tone] },
      ]}
    >
      {!children && !(dense && warnings.length > 0) && (
        <Glyph name={icon} size={dense ? 24 : 30} color={color} />
      )}
      <Announced message={`${title}. ${detail}`} style={styles.text}>
        <Text
          variant={crowded ? crowdedVariant : roomyVariant}
          maxFontSizeMultiplier={maxScale}
          style={{ color }}
        >
          {title}
        </Text>
        {detail !== '' && (
          <Text
            variant={dense ? 'labelSmall' : 'bodyMedium'}
            maxFontSizeMultiplier={maxScale}
            style={{ color }}
          >
            {detail}
          </Text>
        )}
      </Announced>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  dense: {
    gap: 6,
    minHeight: 40,
    paddingHorizontal: sizes.gap,
    paddingVertical: 0,
  },
  problem: { borderColor: colors.text },
  text: { flex: 1 },
});
