import Glyph from './Glyph';
import ListRow from './ListRow';
import SwitchTrack from './SwitchTrack';

export default function SwitchRow({ on, locked, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={on}
      {...props}
    >
      {locked && <Glyph name="lock" size={20} />}
      <SwitchTrack on={on} />
    </ListRow>
  );
}
