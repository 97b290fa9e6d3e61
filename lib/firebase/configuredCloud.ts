import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import type { CloudServices } from '@/types/cloud';
import type { KeyValueStore } from '@/types/storage';

import { createCloudServices, initializeClients } from '.';

/** Returns `null` when the build lacks a variable of `.env.example`. */
export function createConfiguredCloud(keyValueStore: KeyValueStore): CloudServices | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  if (!apiKey || !projectId || !appId) return null;

  const app = initializeApp({ apiKey, projectId, appId });
  return createCloudServices(initializeClients(app, getReactNativePersistence(keyValueStore)));
}
