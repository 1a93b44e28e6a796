import { memo } from 'react';
import { MODE_OPTIONS } from '../../config/statuses';
import Segments from '../common/Segments';

export default memo(function ModeToggle(props) {
  return <Segments label="Entry mode" options={MODE_OPTIONS} {...props} />;
});
