import ActionButton from '../../components/common/ActionButton';
import { ENTRY_MODE } from '../../config/statuses';

export default function MarkButtons({ onMark, ...props }) {
  return (
    <>
      <ActionButton
        grow
        tight
        tone="red"
        {...props}
        onPress={() => onMark(ENTRY_MODE.MARKED_FULL)}
      >
        Mark full
      </ActionButton>
      <ActionButton
        grow
        tight
        tone="green"
        {...props}
        onPress={() => onMark(ENTRY_MODE.MARKED_STORED)}
      >
        Mark stored
      </ActionButton>
    </>
  );
}
