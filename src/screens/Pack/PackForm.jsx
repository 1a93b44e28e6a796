import { Controller, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import Caption from '../../components/common/Caption';
import FormField from '../../components/common/FormField';
import MutedText from '../../components/common/MutedText';
import Segments from '../../components/common/Segments';
import layout from '../../components/layout/styles';
import { CHEMISTRY_OPTIONS } from '../../config/chemistries';
import useFieldInView from '../../hooks/useFieldInView';
import { labelKey } from '../../utils/labels';
import { seriesFor } from '../../utils/schemas';
import CellStepper from './CellStepper';

export default function PackForm({ control, pack, takenLabels }) {
  const { label, chemistry, howMany } = useWatch({ control });
  const { scroll, section, field } = useFieldInView();
  const series = seriesFor(label, howMany, takenLabels);
  const key = labelKey(label);
  const isTaken =
    !series && takenLabels.has(key) && key !== labelKey(pack?.label ?? '');

  return (
    <ScrollView
      {...scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.content}
    >
      <View {...section('label')}>
        <Caption>Label</Caption>
        <FormField
          {...field('label')}
          control={control}
          name="label"
          label="Label"
          placeholder="As written on the pack"
          autoFocus={!pack}
          autoCorrect={false}
          enterKeyHint="done"
        />
        {isTaken && (
          <MutedText style={styles.hint}>
            Another pack already has this label
          </MutedText>
        )}
      </View>

      <Caption>Chemistry</Caption>
      <Controller
        control={control}
        name="chemistry"
        render={({ field: { value, onChange } }) => (
          <Segments
            label="Chemistry"
            options={CHEMISTRY_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />

      <Caption>Cells</Caption>
      <Controller
        control={control}
        name="cellCount"
        render={({ field: { value, onChange } }) => (
          <CellStepper
            chemistry={chemistry}
            value={value}
            onChange={onChange}
          />
        )}
      />

      <View {...section('numbers')} style={layout.row}>
        <View style={styles.capacity}>
          <Caption>Capacity (optional)</Caption>
          <FormField
            {...field('numbers')}
            control={control}
            name="capacityMah"
            label="Capacity"
            unit="mAh"
            inputMode="numeric"
          />
        </View>
        {!pack && (
          <View style={layout.fill}>
            <Caption>How many</Caption>
            <FormField
              {...field('numbers')}
              control={control}
              name="howMany"
              label="How many"
              placeholder="1"
              inputMode="numeric"
            />
          </View>
        )}
      </View>
      {series && (
        <MutedText style={[styles.hint, styles.series]}>
          {series[0]} to {series.at(-1)}
        </MutedText>
      )}

      <View {...section('note')}>
        <Caption>Note (optional)</Caption>
        <FormField
          {...field('note')}
          multiline
          control={control}
          name="note"
          label="Note"
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  capacity: { flex: 1.7 },
  hint: { marginTop: 6, marginHorizontal: 4 },
  series: { textAlign: 'right' },
});
