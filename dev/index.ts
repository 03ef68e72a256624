import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './DevApp';

registerRootComponent(() => createElement(DevApp, { initialScenario: process.env.EXPO_PUBLIC_SCENARIO }));
