import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactElement, use } from 'react';

import { App } from '@/components/App';

import { createDevDependencies } from './devDependencies';

function startApp(): void {
  const dependenciesPromise = createDevDependencies();
  registerRootComponent(function DevApp(): ReactElement {
    return <App dependencies={use(dependenciesPromise)} />;
  });
}

// In the browser, an authorization popup ends on this page. It only hands its URL to the opener.
if (maybeCompleteAuthSession().type !== 'success') startApp();
