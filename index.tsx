import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { createDeviceDependencies } from '@/lib/platform';
import { healthStore } from '@/lib/platform/healthStore';
import type { AppDependencies } from '@/types/dependencies';

const dependencies: AppDependencies = {
  ...createDeviceDependencies('beatspan'),
  healthStore,
  cloud: null,
};

registerRootComponent(() => <App dependencies={dependencies} />);
