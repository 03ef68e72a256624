import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { contentBundle } from './assets/generated';
import { createDeviceDependencies } from './services/platform/createDeviceDependencies';
import { preopenConnection } from './services/platform/preopenConnection';

const dependencies = preopenConnection(createDeviceDependencies(contentBundle, 'trenta.db'));

registerRootComponent(() => createElement(App, { dependencies }));
