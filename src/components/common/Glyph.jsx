import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { colors } from '../../config/theme';

// Always decoration: the control or text beside it carries the name.
export default memo(function Glyph({ name, size = 24, color = colors.text }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
});
