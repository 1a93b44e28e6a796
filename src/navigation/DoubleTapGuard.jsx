import TapShield from '../components/layout/TapShield';
import useSuddenChange from '../hooks/useSuddenChange';

export default function DoubleTapGuard() {
  const change = useSuddenChange();
  // A screen is returned to by its Save, at the foot.
  return change && <TapShield key={change.count} foot={change.isReturn} />;
}
