import Papa from 'papaparse';
import { CHEMISTRIES } from '../../config/chemistries';
import { byLabel } from '../labels';
import { forEachPaced } from '../pacing';
import { formatVolts } from '../volts';
import { FORMULA_START } from './formulas';

const ofPack = valueOf => row => valueOf(row.pack);
const ofLog = valueOf => row => row.log && valueOf(row.log);

const COLUMNS = {
  label: ofPack(pack => pack.label),
  chemistry: ofPack(pack => CHEMISTRIES[pack.chemistry].name),
  cells: ofPack(pack => pack.cellCount),
  capacity_mah: ofPack(pack => pack.capacityMah),
  logged_at: ofLog(log => log.loggedAt),
  total_volts: ofLog(log => formatVolts(log.totalVolts)),
  per_cell_volts: ofLog(log => formatVolts(log.perCellVolts)),
  status: ofLog(log => log.status),
  entry_mode: ofLog(log => log.entryMode),
  cell_voltages: ofLog(log => log.cellVolts?.map(formatVolts).join(' ')),
  reading_note: ofLog(log => log.note),
  edited_at: ofLog(log => log.editedAt),
  reading_number: row => row.number,
  pack_note: ofPack(pack => pack.note),
  retired: ofPack(pack => (pack.archived ? 'yes' : 'no')),
  last_entry_mode: ofPack(pack => pack.lastEntryMode),
  pack_created_at: ofPack(pack => pack.createdAt),
  pack_updated_at: ofPack(pack => pack.updatedAt),
  stowvolt_pack_id: ofPack(pack => pack.id),
  stowvolt_reading_id: ofLog(log => log.id),
};

function linesOf({ pack, logs }) {
  const rows =
    logs.length > 0
      ? logs.map((log, index) => ({ pack, log, number: index + 1 }))
      : [{ pack }];
  const columns = Object.values(COLUMNS);
  return Papa.unparse(
    rows.map(row => columns.map(valueOf => valueOf(row))),
    { escapeFormulae: FORMULA_START },
  );
}

export async function encodeCsv(fleet, onProgress) {
  // Without the byte order mark, Excel does not read the file as UTF-8.
  const parts = [Papa.BYTE_ORDER_MARK + Object.keys(COLUMNS).join(',')];
  await forEachPaced(
    [...fleet].sort((a, b) => byLabel(a.pack, b.pack)),
    entry => parts.push(linesOf(entry)),
    onProgress,
  );
  return `${parts.join('\r\n')}\r\n`;
}
