// The headers that each field goes by, best first, with only letters and digits.
const FIELD_HEADERS = {
  packId: 'stowvoltpackid',
  label:
    'label packlabel packname batterylabel batteryname name pack battery batteryid packid',
  chemistry: 'chemistry chem batterychemistry batterytype celltype type',
  cellCount: 'cells cellcount numberofcells numcells scount s',
  capacityMah: 'capacitymah capacity mah',
  packNote: 'packnote packnotes',
  archived: 'retired archived',
  lastEntryMode: 'lastentrymode',
  createdAt: 'packcreatedat',
  updatedAt: 'packupdatedat',
  logId: 'stowvoltreadingid',
  number: 'readingnumber',
  date: 'loggedat timestamp datetime dateandtime date readingdate when time',
  time: 'time timeofday',
  total:
    'totalvolts totalvoltage totalv voltagetotal voltstotal packvoltage packvolts packv',
  perCell:
    'percellvolts percellvoltage percellv voltspercell voltagepercell vpercell vcell voltscell voltagecell voltagevcell percell cellvoltage cellvolts',
  volts: 'voltage volts volt v',
  cellVolts: 'cellvoltages',
  entryMode: 'entrymode',
  editedAt: 'editedat',
  note: 'readingnote note notes comment comments remarks',
};

const ONE_CELL = /^(?:cell|c)0?([1-9]\d?)(?:v|volts|voltage)?$/;

// Only a unit or a format is dropped: "Voltage (nominal)" is no reading.
const UNIT = /[([]\s*(v|volts?|m?ah|s|#|[dmyhs][dmyhs/.:\s-]+)\s*[)\]]/i;

const spellingOf = title =>
  title
    .replace(UNIT, '')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/**
 * Which column holds which field, and the columns "Cell 1", "Cell 2" and so on
 * in order. A header that two columns share names neither.
 * @returns {{fields: Record<string, number>, cells: number[]}}
 */
export function nameColumns(header) {
  const columns = header.map((title, index) => ({
    index,
    spelling: spellingOf(title),
  }));
  const fields = {};
  for (const [field, names] of Object.entries(FIELD_HEADERS)) {
    const taken = Object.values(fields);
    const free = columns.filter(({ index }) => !taken.includes(index));
    const matches = names
      .split(' ')
      .map(name => free.filter(({ spelling }) => spelling === name))
      .find(found => found.length > 0);
    if (matches?.length === 1) {
      fields[field] = matches[0].index;
    }
  }
  const cells = columns
    .map(({ index, spelling }) => ({
      index,
      cell: spelling.match(ONE_CELL)?.[1],
    }))
    .filter(({ cell }) => cell)
    .sort((a, b) => a.cell - b.cell)
    .map(({ index }) => index);
  return { fields, cells };
}
