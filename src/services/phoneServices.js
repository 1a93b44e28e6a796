import clockService from './clockService';
import filesService from './filesService';
import schedulerService from './schedulerService';
import { createStorageService, openDatabase } from './storageService';
import { noBilling } from './billingService';

export default function createPhoneServices() {
  return {
    storage: createStorageService(openDatabase()),
    scheduler: schedulerService,
    billing: noBilling,
    clock: clockService,
    files: filesService,
  };
}
