import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPacks } from '../store/selectors';

/** `selectedIds` is null unless packs are being selected. */
export default function useSelection() {
  const packs = useSelector(selectPacks);
  const [chosenIds, select] = useState(null);

  // A selected pack can be retired or deleted from its details.
  const selectedIds = useMemo(
    () => chosenIds && chosenIds.filter(id => packs[id]?.archived === false),
    [chosenIds, packs],
  );

  const toggle = useCallback(
    id =>
      select(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );
  const endSelection = useCallback(() => select(null), []);

  return { selectedIds, select, toggle, endSelection };
}
