import { Animated, StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { colors, fontScaleCaps, sizes } from '../../config/theme';
import { adviceFor } from '../../utils/advice';
import { describeKind } from '../../utils/formatters';
import { formatVolts } from '../../utils/volts';
import Glyph from '../common/Glyph';

const ACCESSIBILITY_ACTIONS = [{ name: 'details', label: 'Pack details' }];

function TileText(props) {
  return <Text maxFontSizeMultiplier={fontScaleCaps.tile} {...props} />;
}

/**
 * @param {Animated.Node | null} props.pulse the opacity of a red tile's wash;
 *   null when motion is reduced
 * @param {boolean} [props.selected] undefined unless packs are being selected
 */
export default function PackTile({
  pack,
  latest,
  age,
  flags,
  pulse,
  selected,
  onPress,
  onDetails,
}) {
  const { tone, icon, action } = adviceFor(latest);
  const volts = latest && formatVolts(latest.log.perCellVolts);
  const kind = describeKind(pack);
  const isRed = tone === 'red';
  const name = [
    pack.label,
    kind,
    volts && `${volts} volts per cell`,
    action,
    age?.spoken,
    ...flags,
    selected && 'selected',
  ];

  return (
    <RectButton
      accessible
      testID="tile"
      accessibilityRole="button"
      accessibilityLabel={name.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      underlayColor={colors.text}
      activeOpacity={0.2}
      style={styles.tile}
      onAccessibilityAction={onDetails}
      onLongPress={onDetails}
      onPress={onPress}
    >
      {isRed && pulse && (
        <Animated.View
          testID="pulse"
          style={[styles.wash, { opacity: pulse }]}
        />
      )}
      <View style={styles.body}>
        <View style={styles.head}>
          <View style={[styles.spread, styles.titles]}>
            <TileText
              variant={pack.label.length > 10 ? 'labelMedium' : 'titleLarge'}
              style={styles.label}
            >
              {pack.label}
            </TileText>
            {flags.map(flag => (
              <TileText key={flag} variant="titleSmall" style={styles.flag}>
                {flag}
              </TileText>
            ))}
          </View>
          {selected !== undefined && (
            <Glyph
              name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            />
          )}
        </View>
        <View style={styles.reading}>
          <TileText variant="displaySmall">{volts ?? '–'}</TileText>
          <TileText variant="labelSmall">V/cell</TileText>
        </View>
        <View style={styles.spread}>
          <TileText variant="labelSmall">{kind}</TileText>
          {age && <TileText variant="labelSmall">{age.short}</TileText>}
        </View>
      </View>
      <View style={[styles.band, { backgroundColor: colors[tone] }]}>
        <Glyph name={icon} size={18} color={colors.textOnFill} />
        <TileText variant="titleSmall" style={styles.action}>
          {action}
        </TileText>
      </View>
      <View
        testID="tile-border"
        style={[
          styles.border,
          { borderColor: colors[tone] },
          isRed && !pulse && styles.thickBorder,
        ]}
      />
    </RectButton>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: sizes.radius, overflow: 'hidden' },
  wash: {
    ...StyleSheet.absoluteFill,
    borderRadius: sizes.radius,
    backgroundColor: colors.red,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  thickBorder: { borderWidth: 6 },
  body: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
  head: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  titles: { flex: 1, rowGap: 2 },
  label: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  flag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    color: colors.textOnFill,
    backgroundColor: colors.text,
  },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginVertical: 2,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: sizes.touch,
    paddingHorizontal: sizes.gap,
    paddingVertical: 4,
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
  },
  action: { flex: 1, color: colors.textOnFill },
});
