import { useState, type ReactElement } from 'react';
import { App } from '@/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { AppBridge } from './workbench/AppBridge';
import { Workbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 800;

function PhoneApp(): ReactElement {
  const [services] = useState(createBrowserServices);
  return (
    <App services={services}>
      <AppBridge />
    </App>
  );
}

/** A wide window shows the workbench, whose phone-sized frame loads this page again. */
export function Preview(): ReactElement {
  return window.innerWidth >= MIN_WORKBENCH_WIDTH ? <Workbench /> : <PhoneApp />;
}
