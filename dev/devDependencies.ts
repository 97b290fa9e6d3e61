import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  getReactNativePersistence,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { createCloudServices } from '@/lib/firebase';
import { createDeviceDependencies } from '@/lib/platform';
import { createKeyValueStore } from '@/lib/platform/keyValueStore';
import { openSqlConnection } from '@/lib/platform/sqlConnection';
import type { AppDependencies } from '@/types/dependencies';

import { createEmulatorClients } from './account/emulatorClients';
import { type CsvEcg, createFakeEcg } from './appleHealth/csvEcg';
import { type BackendAddress, DEFAULT_PORTS, LOOPBACK_HOST } from './backend/address';
import { createBrowserStandIns } from './browser';
import { openBrowserSqlConnection } from './browser/sqlConnection';
import { createSyntheticHistory } from './ecg/syntheticHistory';
import { getScenario } from './scenarios';
import type { DevDependencies } from './scenarios/scenario';
import { createMemoryDatabaseFile } from './standIns/databaseFile';
import { createFakeHealthStore, type FakeEcg } from './standIns/healthStore';
import { createMemoryKeyValueStore } from './standIns/keyValueStore';

/** Keeps fake recordings out of the real database on a phone that has run both entries. */
const NAMESPACE = 'beatspan-dev';

const IS_BROWSER = Platform.OS === 'web';

/** Set by `prepareDevEnvironment` when `ECG_DIRECTORY` is set. */
const CSV_RECORDINGS_PATH = process.env.EXPO_PUBLIC_CSV_RECORDINGS_PATH;

const BACKEND_ADDRESS: BackendAddress = {
  host: process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK_HOST,
  ports: DEFAULT_PORTS,
};

function getScenarioName(): string | undefined {
  const queryValue = IS_BROWSER ? new URLSearchParams(location.search).get('scenario') : null;
  return queryValue ?? process.env.EXPO_PUBLIC_SCENARIO;
}

async function loadHealthRecordings(): Promise<FakeEcg[]> {
  if (!CSV_RECORDINGS_PATH) return createSyntheticHistory({ now: Date.now() });
  const origin = IS_BROWSER ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
  const response = await fetch(origin + CSV_RECORDINGS_PATH);
  const csvEcgs: CsvEcg[] = await response.json();
  return csvEcgs.map(createFakeEcg);
}

function createMemoryStorage(): Pick<
  AppDependencies,
  'databaseFile' | 'keyStore' | 'keyValueStore'
> {
  const openConnection = IS_BROWSER ? openBrowserSqlConnection : openSqlConnection;
  return {
    databaseFile: createMemoryDatabaseFile(() => openConnection(':memory:')),
    keyStore: createMemoryKeyValueStore(),
    keyValueStore: createMemoryKeyValueStore(),
  };
}

function getAuthPersistence(usesMemoryStorage: boolean): Persistence {
  if (usesMemoryStorage) return inMemoryPersistence;
  if (IS_BROWSER) return browserLocalPersistence;
  return getReactNativePersistence(createKeyValueStore(NAMESPACE));
}

/** Scenarios and CSV recordings live in memory, so each reload starts them afresh. */
export async function createDevDependencies(): Promise<AppDependencies> {
  const scenarioName = getScenarioName();
  const usesMemoryStorage = Boolean(scenarioName || CSV_RECORDINGS_PATH);
  const dependencies: DevDependencies = {
    ...createDeviceDependencies(NAMESPACE),
    ...(IS_BROWSER && createBrowserStandIns(NAMESPACE)),
    ...(usesMemoryStorage && createMemoryStorage()),
    healthStore: createFakeHealthStore(await loadHealthRecordings()),
    cloud: createCloudServices(
      createEmulatorClients(NAMESPACE, BACKEND_ADDRESS, getAuthPersistence(usesMemoryStorage)),
    ),
  };
  // A phone remembers the authorization request across launches, as stored data does.
  dependencies.healthStore.wasRequested = !usesMemoryStorage;
  if (scenarioName) await getScenario(scenarioName)(dependencies);
  return dependencies;
}
