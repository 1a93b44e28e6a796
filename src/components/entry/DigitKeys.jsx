import { memo } from 'react';
import { View } from 'react-native';
import { KEY } from '../../utils/keypad';
import NumpadKey from './NumpadKey';
import styles from './styles';

const digit = value => ({ value, text: value });

const ROWS = [
  ['1', '2', '3'].map(digit),
  ['4', '5', '6'].map(digit),
  ['7', '8', '9'].map(digit),
  [
    { value: KEY.point, text: '.', label: 'Decimal point' },
    digit('0'),
    {
      value: KEY.backspace,
      held: KEY.clear,
      icon: 'backspace-outline',
      label: 'Backspace',
    },
  ],
];

export default memo(function DigitKeys({ onKey }) {
  return ROWS.map(row => (
    <View key={row[0].value} style={styles.keyRow}>
      {row.map(({ value, held, ...face }) => (
        <NumpadKey
          key={value}
          {...face}
          onLongPress={held && (() => onKey(held))}
          onPress={() => onKey(value)}
        />
      ))}
    </View>
  ));
});
