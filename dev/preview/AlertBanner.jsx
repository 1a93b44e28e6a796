import { useSyncExternalStore } from 'react';
import { alertText } from '../../src/utils/alertText';

export default function AlertBanner({ scheduler }) {
  const { delivered } = useSyncExternalStore(
    scheduler.subscribe,
    scheduler.getState,
  );
  const [alert, ...waiting] = delivered;
  if (!alert) {
    return null;
  }
  const { title, body } = alertText(alert);
  return (
    <div className="alert">
      <button onClick={() => scheduler.press(alert)}>
        <strong>{title}</strong> {body}
        {waiting.length > 0 && <small>and {waiting.length} more</small>}
      </button>
      <button
        aria-label="Dismiss alerts"
        onClick={() => delivered.forEach(({ id }) => scheduler.dismiss(id))}
      >
        ×
      </button>
    </div>
  );
}
