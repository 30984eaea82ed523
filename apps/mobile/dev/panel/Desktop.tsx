import { useState, useSyncExternalStore, type ReactElement } from 'react';

import {
  CONTROL_DEFINITIONS,
  getStorageKey,
  readControl,
  type ControlName,
  type OutputName,
} from '../controls';
import './desktop.css';

const OUTPUT_LABELS: Record<OutputName, string> = {
  dialled: 'Last dialled',
  opened: 'Last opened',
  shared: 'Last shared',
  copied: 'Last copied',
};

/** The app reads these only when it starts. */
const RESTARTING_CONTROLS: ControlName[] = ['textSize', 'fault'];

/** The app at phone width, beside the panel that sets its stand-ins. */
export function Desktop(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = (): void => setLaunchCount(launchCount + 1);

  function changeControl(name: ControlName, value: string): void {
    localStorage.setItem(getStorageKey(name), value);
    if (RESTARTING_CONTROLS.includes(name)) restartApp();
  }

  async function eraseData(): Promise<void> {
    localStorage.clear();
    await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
    location.reload();
  }

  return (
    <main className="desktop">
      <iframe key={launchCount} className="phone" title="Guhar" src="/" />
      <section className="panel" aria-label="Preview controls">
        <h1>Guhar preview</h1>
        <p>Stand-ins for the phone. No call is placed.</p>
        {(Object.keys(CONTROL_DEFINITIONS) as ControlName[]).map((name) => (
          <label key={name}>
            {CONTROL_DEFINITIONS[name].label}
            <select
              defaultValue={readControl(name)}
              onChange={(event) => changeControl(name, event.target.value)}
            >
              {Object.entries(CONTROL_DEFINITIONS[name].options).map(([value, label]) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          </label>
        ))}
        <div className="buttons">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => void eraseData()}>Erase its data</button>
        </div>
        {(Object.keys(OUTPUT_LABELS) as OutputName[]).map((name) => (
          <Output key={name} name={name} />
        ))}
      </section>
    </main>
  );
}

function subscribeToStorage(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

function Output({ name }: { name: OutputName }): ReactElement | null {
  const value = useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(getStorageKey(name)),
  );
  if (value === null && name !== 'dialled') return null;
  return (
    <label>
      {OUTPUT_LABELS[name]}
      <output className={name}>{value ?? '–'}</output>
    </label>
  );
}
