import { PARALLEL_SPREAD } from '../config/chemistries';
import { HOURS } from '../config/limits';
import { STATUS } from '../config/statuses';
import { lowVoltageWarning } from './advice';
import { isUnbalanced } from './cellCheck';
import { groupBy, sum } from './collections';
import { describeKind } from './formatters';
import { isMarkMode } from './statusEngine';
import { hoursSince } from './time';
import { toCentivolts } from './volts';

const hazardOf = latest =>
  lowVoltageWarning(latest) ??
  (isUnbalanced(latest.cellCheck) ? 'Unbalanced' : null);

function reasonToMeasure(log, now) {
  if (!log) {
    return 'No reading yet';
  }
  if (isMarkMode(log.entryMode)) {
    return 'Marked, not measured';
  }
  // After the clock is set back, the reading could be of any age.
  if (Date.parse(log.loggedAt) > now) {
    return 'Dated in the future';
  }
  return hoursSince(log.loggedAt, now) >= HOURS.freshForParallel
    ? `Read over ${HOURS.freshForParallel} h ago`
    : null;
}

// Filling each board from the lowest pack up needs the fewest boards.
function splitByVoltage(members) {
  const boards = [];
  for (const member of [...members].sort((a, b) => a.perCell - b.perCell)) {
    const board = boards.at(-1);
    if (board && member.perCell - board[0].perCell <= PARALLEL_SPREAD) {
      board.push(member);
    } else {
      boards.push([member]);
    }
  }
  return boards;
}

function toGroup(members) {
  const capacities = members.map(({ pack }) => pack.capacityMah);
  const capacityMah = capacities.every(Boolean) ? sum(capacities) : null;
  return { members, capacityMah, ampsAt1C: capacityMah && capacityMah / 1000 };
}

/**
 * Sorts packs into `groups` that can share a board (members lowest first), those
 * fit for one but `alone`, and those kept `apart` for a reason.
 */
export function planParallel(packs, latestLogs, now) {
  const eligible = [];
  const apart = [];
  for (const pack of packs) {
    const latest = latestLogs[pack.id];
    if (pack.archived || latest?.log.status === STATUS.CHARGED) {
      continue;
    }
    const hazard = latest && hazardOf(latest);
    const reason = hazard ?? reasonToMeasure(latest?.log, now);
    if (reason) {
      apart.push({ pack, reason, isHazard: Boolean(hazard) });
    } else {
      eligible.push({ pack, perCell: toCentivolts(latest.log.perCellVolts) });
    }
  }
  const kinds = groupBy(eligible, ({ pack }) => describeKind(pack));
  const boards = [...kinds.values()].flatMap(splitByVoltage);
  return {
    groups: boards.filter(board => board.length > 1).map(toGroup),
    alone: boards.filter(board => board.length === 1).flat(),
    apart,
  };
}
