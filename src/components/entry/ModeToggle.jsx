import { memo } from 'react';
import { MODE_NAMES, MODE_OPTIONS } from '../../config/statuses';
import ActionButton from '../common/ActionButton';
import Segments from '../common/Segments';

/** Becomes a single button while the entry is valid only in `betterMode`. */
export default memo(function ModeToggle({ mode, betterMode, onChange }) {
  return betterMode ? (
    <ActionButton small primary tight onPress={() => onChange(betterMode)}>
      {`Switch to ${MODE_NAMES[betterMode]}`}
    </ActionButton>
  ) : (
    <Segments
      label="Entry mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={onChange}
    />
  );
});
