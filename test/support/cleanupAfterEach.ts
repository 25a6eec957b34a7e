import AsyncStorage from '@react-native-async-storage/async-storage';
import { runCleanups } from './cleanup';

afterEach(async () => {
  await runCleanups();
  await AsyncStorage.clear();
});
