import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { contentBundle } from './assets/generated';
import { createDeviceDependencies } from './services/platform/createDeviceDependencies';

const dependencies = createDeviceDependencies(contentBundle, 'trenta.db');

registerRootComponent(() => createElement(App, { dependencies }));
