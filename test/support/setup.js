import { NativeModules } from 'react-native';
import { disk, nativeModules, notifications } from './nativeFakes';

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  disk.reset();
  notifications.reset();
  jest.clearAllMocks();
});
