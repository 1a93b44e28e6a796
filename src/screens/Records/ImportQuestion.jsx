import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import TextField from '../../components/common/TextField';
import layout from '../../components/layout/styles';
import { colors, sizes } from '../../config/theme';

const WHOLE_DAY = /^\d{4}-\d\d-\d\d$/;

export default function ImportQuestion({ question, answer, onAnswer }) {
  const [typedDay, setTypedDay] = useState('');

  function choose(value, typed = '') {
    setTypedDay(typed);
    onAnswer(value);
  }

  return (
    <View style={layout.panel}>
      <Text variant="titleMedium">{question.prompt}</Text>
      <View
        role="radiogroup"
        aria-label={question.prompt}
        style={[layout.row, styles.options]}
      >
        {question.options.map(({ value, label }) => (
          <TouchableRipple
            key={value}
            borderless
            role="radio"
            aria-checked={value === answer}
            style={[styles.option, value === answer && styles.chosen]}
            onPress={() => choose(value)}
          >
            <Text
              variant="labelMedium"
              style={value === answer && styles.chosenLabel}
            >
              {label}
            </Text>
          </TouchableRipple>
        ))}
      </View>
      {question.takesDay && (
        <TextField
          label="Another day"
          placeholder="Or type YYYY-MM-DD"
          keyboardType="numbers-and-punctuation"
          value={typedDay}
          error={
            typedDay.length >= 10 && !answer && 'Write the day as YYYY-MM-DD'
          }
          onChangeText={text =>
            choose(WHOLE_DAY.test(text) ? text : undefined, text)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: sizes.gutter,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
  chosenLabel: { color: colors.textOnFill },
});
