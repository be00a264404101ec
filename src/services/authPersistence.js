import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** `getReactNativePersistence` exists only in Firebase's React Native build. */
export function createAuthPersistence() {
  return getReactNativePersistence(createAsyncStorage('firebase-auth'));
}
