import { createElement, useState, type ReactElement } from 'react';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';

function NativeApp(): ReactElement {
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

registerRootComponent(NativeApp);
