import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useFonts } from 'expo-font';
import { fontAssets } from '@/theme';
import { apiBaseUrl } from '../browser/previewWindow';
import { ControlPanel } from './ControlPanel';
import { Inbox } from './Inbox';
import { createWorkbenchStyles } from './workbenchStyles';

/** The app in a phone-sized frame, between the simulator's controls and the development inbox. */
export function Workbench(): ReactElement {
  useFonts(fontAssets);
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const appWindow = frame?.contentWindow ?? null;
  return (
    <main className="workbench">
      <style>{createWorkbenchStyles(useColorScheme() === 'dark' ? 'dark' : 'light')}</style>
      <ControlPanel appWindow={appWindow} />
      <iframe ref={setFrame} title="Rambla" src={location.href} />
      <aside>
        <section>
          <h1>Rambla preview</h1>
          <p>
            The places are real, from OpenStreetMap. Most opening hours, all three-word addresses
            and all offers are samples.
          </p>
          <button onClick={() => window.open(`${apiBaseUrl}/admin`)}>Open the back office</button>
        </section>
        <Inbox appWindow={appWindow} />
      </aside>
    </main>
  );
}
