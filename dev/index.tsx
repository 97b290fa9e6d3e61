import { App } from '@/components/App';
import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';

import { createDevDependencies } from './devDependencies';

const dependenciesPromise = createDevDependencies();

function DevApp(): ReactElement {
  return <App dependencies={use(dependenciesPromise)} />;
}

registerRootComponent(DevApp);
