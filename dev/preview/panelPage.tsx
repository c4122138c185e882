import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { MINUTE_MS } from '../../src/domain/calendar';
import { FAKE_STORE_OUTCOMES } from '../billing.fake';
import '../fonts.css';
import type { SampleName } from '../sampleHistories';
import { STORAGE_MODES } from '../storage.fake';
import './panel.css';
import type { PreviewControls } from './previewControls';
import {
  DEVICES,
  readPreviewSettings,
  writePreviewSettings,
  type DeviceName,
} from './previewSettings';

const SAMPLE_LABELS: Record<SampleName, string> = {
  newStudent: 'New student',
  oneTest: 'One test',
  threeWeeks: 'Three weeks',
  heavyYear: 'A heavy year (slow to generate)',
};
const TIME_STEPS_MINUTES = {
  '−1 hour': -60,
  '+5 min': 5,
  '+30 min': 30,
  '+1 day': 1440,
  '+7 days': 10080,
};
const TIME_ZONES = [
  ...new Set([
    readPreviewSettings().timeZone,
    'America/New_York',
    'America/Los_Angeles',
    'Asia/Tokyo',
  ]),
];
const REFRESH_INTERVAL_MS = 500;

function SelectField<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event =>
          onChange(options[event.target.selectedIndex] ?? value)
        }
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function DevPanel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(readPreviewSettings);
  const [isBusy, setIsBusy] = useState(false);
  const { width, height } = DEVICES[settings.device];

  useEffect(() => {
    const intervalId = setInterval(
      () => setSettings(readPreviewSettings()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  async function runControl(control: (controls: PreviewControls) => unknown) {
    const controls = frameRef.current?.contentWindow?.previewControls;
    if (controls !== undefined) {
      await control(controls);
      setSettings(readPreviewSettings());
    }
  }

  async function runAndRelaunch(
    control: (controls: PreviewControls) => unknown,
  ) {
    setIsBusy(true);
    await runControl(control);
    frameRef.current?.contentWindow?.location.reload();
    setIsBusy(false);
  }

  const cycleForeground = (controls: PreviewControls) => {
    controls.setForeground(false);
    setTimeout(() => controls.setForeground(true));
  };

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Upslope"
        src="./phone.html"
        width={width}
        height={height}
      />
      <aside>
        <h1>Dev panel</h1>
        <p>The store is fake, so buying a plan costs nothing.</p>
        <fieldset disabled={isBusy}>
          <legend>Replace all data with</legend>
          <button
            onClick={() =>
              runAndRelaunch(controls => controls.simulateFreshInstall())
            }
          >
            Fresh install
          </button>
          {(Object.keys(SAMPLE_LABELS) as SampleName[]).map(name => (
            <button
              key={name}
              onClick={() =>
                runAndRelaunch(controls => controls.loadSample(name))
              }
            >
              {SAMPLE_LABELS[name]}
            </button>
          ))}
        </fieldset>
        <fieldset>
          <legend>Store</legend>
          <SelectField
            label="Outcome"
            value={settings.storeOutcome}
            options={FAKE_STORE_OUTCOMES}
            onChange={outcome =>
              runControl(controls => controls.setStoreOutcome(outcome))
            }
          />
          <button
            onClick={() =>
              runControl(controls =>
                controls.services.billing.approvePendingPurchase(),
              )
            }
          >
            Approve pending purchase
          </button>
        </fieldset>
        <fieldset>
          <legend>
            Clock:{' '}
            {new Date(Date.now() + settings.clockOffsetMs).toLocaleString(
              'en-US',
              { timeZone: settings.timeZone },
            )}
          </legend>
          {Object.entries(TIME_STEPS_MINUTES).map(([label, minutes]) => (
            <button
              key={label}
              onClick={() =>
                runControl(controls =>
                  controls.advanceTime(minutes * MINUTE_MS),
                )
              }
            >
              {label}
            </button>
          ))}
          <SelectField
            label="Zone"
            value={settings.timeZone}
            options={TIME_ZONES}
            onChange={timeZone =>
              runControl(controls => controls.setTimeZone(timeZone))
            }
          />
        </fieldset>
        <fieldset>
          <legend>App</legend>
          <button
            onClick={() =>
              runAndRelaunch(controls => controls.addClosedTime(0))
            }
          >
            Relaunch
          </button>
          <button
            onClick={() =>
              runAndRelaunch(controls => controls.addClosedTime(40 * MINUTE_MS))
            }
          >
            Force-quit for 40 min
          </button>
          <button onClick={() => runControl(cycleForeground)}>
            Background and return
          </button>
        </fieldset>
        <fieldset>
          <legend>Device</legend>
          <SelectField
            label="Model"
            value={settings.device}
            options={Object.keys(DEVICES) as DeviceName[]}
            onChange={device =>
              runAndRelaunch(() => writePreviewSettings({ device }))
            }
          />
          <SelectField
            label="Font scale"
            value={settings.fontScale}
            options={[1, 1.3, 2]}
            onChange={fontScale =>
              runAndRelaunch(() => writePreviewSettings({ fontScale }))
            }
          />
          <SelectField
            label="Storage"
            value={settings.storageMode}
            options={STORAGE_MODES}
            onChange={mode =>
              runControl(controls => controls.setStorageMode(mode))
            }
          />
          <SelectField
            label="Notifications"
            value={settings.areNotificationsPermitted ? 'allowed' : 'refused'}
            options={['allowed', 'refused']}
            onChange={answer =>
              runControl(controls =>
                controls.setNotificationsPermitted(answer === 'allowed'),
              )
            }
          />
        </fieldset>
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<DevPanel />);
