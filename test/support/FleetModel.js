import { HOUR } from './builders';
import { exactPerCell, expectedStatus } from './specTable';

const MARKS = {
  MARKED_FULL: { LIPO: 420, LIHV: 435, LIION: 420 },
  MARKED_STORED: { LIPO: 380, LIHV: 385, LIION: 365 },
};

function perCellOf(pack, { mode, centivolts, cells }) {
  if (cells) {
    return exactPerCell(cells[0] + cells[1], 2);
  }
  return MARKS[mode]?.[pack.chemistry] ?? centivolts;
}

const isCharged = (pack, input) =>
  (input.cells ?? [perCellOf(pack, input)]).some(
    cell => expectedStatus(pack.chemistry, cell) === 'CHARGED',
  );

const chargedSinceOf = pack =>
  pack.readings.reduce(
    (since, { input, at }) => (isCharged(pack, input) ? (since ?? at) : null),
    null,
  );

/** What a fleet of 2S packs should be, worked out with none of the app's code. */
export default class FleetModel {
  packs = [];
  premium = false;
  alertsOn = true;
  beforeLastSave = null;

  pack(id) {
    return this.packs.find(pack => pack.id === id);
  }

  /** Applies an acknowledged change to packs, which can be undone if `saveOf` names them. */
  change(apply, saveOf) {
    this.beforeLastSave = saveOf?.map(id =>
      JSON.parse(JSON.stringify(this.pack(id))),
    );
    apply();
    for (const pack of this.packs) {
      if (pack.timer?.since !== chargedSinceOf(pack)) {
        pack.timer = {
          since: chargedSinceOf(pack),
          scheduled: false,
          fired: false,
        };
      }
    }
  }

  undo() {
    const before = this.beforeLastSave;
    this.change(() =>
      before.forEach(pack => Object.assign(this.pack(pack.id), pack)),
    );
  }

  records() {
    return this.packs.map(pack => ({
      id: pack.id,
      label: pack.label,
      chemistry: pack.chemistry,
      archived: pack.archived,
      chargedSince: pack.timer.since,
      latestId: pack.readings.at(-1)?.id,
      readings: pack.readings.map(({ id, input, at }) => [
        id,
        perCellOf(pack, input) / 100,
        at,
      ]),
    }));
  }

  /** The alerts that should be pending, now that the app has seen this time. */
  alertsAt(now, permitted) {
    const live = this.premium && this.alertsOn && permitted;
    return this.packs.flatMap(({ id, label, archived, timer }) => {
      const fireAt = timer.since + 48 * HOUR;
      timer.fired ||= timer.scheduled && fireAt <= now;
      timer.scheduled =
        live &&
        !archived &&
        timer.since !== null &&
        !timer.fired &&
        fireAt > now;
      return timer.scheduled ? [`${id} ${label} ${fireAt}`] : [];
    });
  }
}
