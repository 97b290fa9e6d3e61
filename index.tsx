import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { createConfiguredCloud } from '@/lib/firebase/configuredCloud';
import { createDeviceDependencies } from '@/lib/platform';
import { healthStore } from '@/lib/platform/healthStore';
import type { AppDependencies } from '@/types/dependencies';

const deviceDependencies = createDeviceDependencies('beatspan');

const dependencies: AppDependencies = {
  ...deviceDependencies,
  healthStore,
  cloud: createConfiguredCloud(deviceDependencies.keyValueStore),
};

registerRootComponent(() => <App dependencies={dependencies} />);
