import { createElement, useEffect, useState, type ReactElement } from 'react';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';
import { scheduleTileUnpacking } from '@/services/native/scheduleTileUnpacking';

function NativeApp(): ReactElement {
  const [services] = useState(createNativeServices);
  useEffect(() => scheduleTileUnpacking(services.map), [services]);
  return createElement(App, { services });
}

registerRootComponent(NativeApp);
