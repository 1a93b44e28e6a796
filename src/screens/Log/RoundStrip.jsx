import { memo } from 'react';
import StepStrip from '../../components/entry/StepStrip';
import { adviceFor } from '../../utils/advice';
import { formatVolts } from '../../utils/volts';

function stepOf({ pack, cellCheck, stage, log }) {
  const step = { key: pack.id, label: pack.label };
  if (stage === 'unsaved') {
    return { ...step, result: 'Not saved' };
  }
  if (!log) {
    return stage === 'skipped' ? { ...step, result: 'Skipped' } : step;
  }
  const { tone, icon, action } = adviceFor({ log, cellCheck });
  return {
    ...step,
    tone,
    icon,
    result: formatVolts(log.perCellVolts),
    spoken: action,
  };
}

export default memo(function RoundStrip({ stops, ...props }) {
  return <StepStrip steps={stops.map(stepOf)} {...props} />;
});
