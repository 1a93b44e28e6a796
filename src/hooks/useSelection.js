import { useCallback, useMemo, useState } from 'react';

/** `selectedIds` is null unless packs are being selected. */
export default function useSelection(shownIds) {
  const [chosenIds, select] = useState(null);

  // Nothing is done to a pack that the pilot cannot see.
  const selectedIds = useMemo(
    () => chosenIds && chosenIds.filter(id => shownIds.includes(id)),
    [chosenIds, shownIds],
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
