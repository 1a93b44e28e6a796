import pLimit from 'p-limit';
import createBillingStandIn from '../../dev/standIns/billing';
import createSchedulerStandIn from '../../dev/standIns/scheduler';
import {
  createStorageService,
  openDatabase,
} from '../../src/services/storageService';
import { buyPremium } from '../../src/store/slices/entitlementSlice';
import { addReading } from '../../src/store/slices/latestLogsSlice';
import { addPacks } from '../../src/store/slices/packsSlice';
import {
  launch,
  returnToForeground,
} from '../../src/store/slices/runtimeSlice';
import createStore from '../../src/store/store';
import { HOUR, START } from './builders';

function createLedger() {
  const values = new Map();
  return {
    getItem: key => values.get(key),
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/** The real store and storage module, with what outlives a launch around them. */
export default class Phone {
  time = START;
  clock = { now: () => this.time };
  storage = createStorageService(openDatabase());
  scheduler = createSchedulerStandIn(this.clock);
  billing = createBillingStandIn(createLedger(), { delayMs: 0 });
  writeQueue = pLimit(1);
  alertQueue = pLimit(1);

  /** The file last saved, which is also the one that the picker opens. */
  file = null;
  files = {
    save: async file => ({ name: (this.file = file).name }),
    open: async () =>
      this.file && {
        name: 'picked',
        bytes: Uint8Array.from(Buffer.from(this.file.text)),
      },
  };

  static async launched() {
    const phone = new Phone();
    await phone.launch();
    return phone;
  }

  get state() {
    return this.store.getState();
  }

  get pending() {
    return this.scheduler.getState().pending;
  }

  createStore() {
    this.store = createStore(this);
    return this.store;
  }

  launch() {
    this.createStore();
    return this.do(launch());
  }

  async settle() {
    const isBusy = queue => queue.activeCount + queue.pendingCount > 0;
    do {
      await new Promise(resolve => setImmediate(resolve));
    } while ([this.writeQueue, this.alertQueue].some(isBusy));
  }

  async do(thunk) {
    try {
      return await this.store.dispatch(thunk)?.unwrap?.();
    } finally {
      await this.settle();
    }
  }

  /** Lets time pass with the app closed. */
  wait(hours) {
    this.time += hours * HOUR;
    this.scheduler.fireDue();
  }

  reopen() {
    return this.do(returnToForeground());
  }

  addPacks(fields) {
    return this.do(
      addPacks({ label: 'R6-01', chemistry: 'LIPO', cellCount: 6, ...fields }),
    );
  }

  async addPack(fields, ...inputs) {
    const [pack] = await this.addPacks(fields);
    for (const input of inputs) {
      await this.log(pack, input);
    }
    return pack;
  }

  log(pack, input) {
    return this.do(addReading({ packId: pack.id, input }));
  }

  buy() {
    return this.do(buyPremium());
  }

  history(pack) {
    return this.storage.readHistory(pack);
  }

  /** Every pack with its readings, from disk. */
  async records() {
    const { documents } = await this.storage.readLaunchDocuments();
    const records = {};
    for (const pack of Object.values(documents.packs)) {
      records[pack.id] = { ...pack, logs: await this.history(pack) };
    }
    return records;
  }
}
