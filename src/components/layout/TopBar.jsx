import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fontScaleCaps, sizes } from '../../config/theme';
import IconAction from '../common/IconAction';
import MutedText from '../common/MutedText';

// A long title shrinks and wraps rather than lose its end.
function variantsFor(title, tight) {
  if (title.length <= (tight ? 8 : 14)) {
    return ['headlineSmall', tight ? 'bodySmall' : 'bodyMedium'];
  }
  return [tight ? 'titleSmall' : 'titleLarge', 'bodySmall'];
}

/** @param {boolean} [props.tight] for a screen that has no height to spare */
export default function TopBar({
  title,
  subtitle,
  tight,
  onBack,
  onClose,
  children,
}) {
  const [titleVariant, subtitleVariant] = variantsFor(title ?? '', tight);
  return (
    <View style={[styles.bar, !tight && styles.roomy]}>
      {onBack && <IconAction icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconAction icon="close" label="Close" onPress={onClose} />}
      {title && (
        <View style={[styles.titles, !onBack && !onClose && styles.indented]}>
          <Text
            role="heading"
            variant={titleVariant}
            maxFontSizeMultiplier={fontScaleCaps.fixed}
            style={styles.text}
          >
            {title}
          </Text>
          {subtitle && (
            <MutedText
              variant={subtitleVariant}
              maxFontSizeMultiplier={fontScaleCaps.fixed}
              style={styles.text}
            >
              {subtitle}
            </MutedText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: 4,
  },
  roomy: { minHeight: 64, paddingVertical: 6 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
    paddingHorizontal: 4,
  },
  indented: { paddingLeft: sizes.gutter },
  text: { flexShrink: 1 },
});
