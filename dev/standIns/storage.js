import {
  createStorageService,
  openDatabase,
} from '../../src/services/storageService';

/** The real storage module, on a database whose writes can be made to fail. */
export default function createFallibleStorage() {
  const database = openDatabase();
  let failing = false;
  const service = createStorageService({
    getItem: key => database.getItem(key),
    getAllKeys: () => database.getAllKeys(),
    removeMany: keys => database.removeMany(keys),
    setMany: entries =>
      failing
        ? Promise.reject(new Error('The disk is full'))
        : database.setMany(entries),
  });
  return {
    ...service,
    failWrites(on) {
      failing = on;
    },
  };
}
