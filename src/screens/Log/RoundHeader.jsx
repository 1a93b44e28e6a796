import { memo } from 'react';
import TopBar from '../../components/layout/TopBar';
import { describeKind } from '../../utils/formatters';
import AutoSwitch from './AutoSwitch';

export default memo(function RoundHeader({ stops, index, run, onClose }) {
  const { pack } = stops[index];
  return (
    <TopBar
      tight
      title={pack.label}
      subtitle={`${describeKind(pack)} · ${index + 1} of ${stops.length}`}
      onClose={onClose}
    >
      <AutoSwitch run={run} />
    </TopBar>
  );
});
