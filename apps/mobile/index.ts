import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { keepSplashScreenVisible } from './src/platform/device';

keepSplashScreenVisible();

const services = createDeviceServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
