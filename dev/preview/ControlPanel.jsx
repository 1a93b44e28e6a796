import { useState, useSyncExternalStore } from 'react';
import { PERMISSION } from '../../src/config/premium';
import { DAY_MS, formatMoment, HOUR_MS } from '../../src/utils/time';

const JUMPS = {
  '+1 h': HOUR_MS,
  '+48 h': 48 * HOUR_MS,
  '+30 days': 30 * DAY_MS,
};
const OUTCOMES = ['purchased', 'cancelled', 'offline', 'error'];

const optionsOf = values =>
  values.map(value => <option key={value}>{value}</option>);

export default function ControlPanel({ standIns }) {
  const { clock, billing, scheduler, storage, loadSamplePacks } = standIns;
  const { permission, pending } = useSyncExternalStore(
    scheduler.subscribe,
    scheduler.getState,
  );
  const [now, setNow] = useState(clock.now);

  function jump(ms) {
    clock.advance(ms);
    setNow(clock.now());
  }

  return (
    <aside className="panel">
      <h1>Preview controls</h1>
      <button onClick={loadSamplePacks}>Load sample packs</button>

      <h2>Clock: {formatMoment(now, now)}</h2>
      <div>
        {Object.entries(JUMPS).map(([name, ms]) => (
          <button key={name} onClick={() => jump(ms)}>
            {name}
          </button>
        ))}
      </div>

      <h2>App store</h2>
      <label>
        Next purchase
        <select onChange={event => billing.setOutcome(event.target.value)}>
          {optionsOf(OUTCOMES)}
        </select>
      </label>
      <button onClick={billing.refund}>Refund</button>

      <h2>Phone</h2>
      <label>
        Notification permission
        <select
          value={permission}
          onChange={event => scheduler.setPermission(event.target.value)}
        >
          {optionsOf(Object.values(PERMISSION))}
        </select>
      </label>
      <label>
        Fail writes
        <input
          type="checkbox"
          onChange={event => storage.failWrites(event.target.checked)}
        />
      </label>

      <h2>Pending alerts: {pending.length}</h2>
      <ul>
        {pending.map(({ id, label, count, fireAt }) => (
          <li key={id}>
            {label ?? `${count} more packs`}, {formatMoment(fireAt, now)}
          </li>
        ))}
      </ul>
    </aside>
  );
}
