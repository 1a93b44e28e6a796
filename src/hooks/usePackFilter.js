import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToneGroups } from '../store/selectors';
import { searchPacks } from '../utils/packSearch';

/** The Dashboard's packs, narrowed by a `tone` and by a `query` (null when not searching). */
export default function usePackFilter() {
  const groups = useSelector(selectToneGroups);
  const [tone, setTone] = useState(null);
  const [query, setQuery] = useState(null);

  const found = useMemo(() => {
    const shown = groups.map(group =>
      !tone || tone === group.tone ? searchPacks(group.packs, query ?? '') : [],
    );
    // Red is the first group.
    return {
      packIds: shown.flat().map(pack => pack.id),
      shownRed: shown[0].length,
      hiddenRed: groups[0].packs.length - shown[0].length,
    };
  }, [groups, query, tone]);

  const endSearch = useCallback(() => setQuery(null), []);

  return {
    ...found,
    groups,
    hasPacks: groups.some(group => group.packs.length > 0),
    tone,
    query,
    setQuery,
    endSearch,
    toggleTone: pressed => setTone(pressed === tone ? null : pressed),
    showAll() {
      setTone(null);
      endSearch();
    },
  };
}
