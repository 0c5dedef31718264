import { useEffect, useState } from 'react';
import { PREVIEW_CONFIG } from './previewConfig';
import { readPhoneSettings, writePhoneSettings } from './storedSettings';

const SETTING_LABELS = [
  ['isForeground', 'App open'],
  ['hasNetwork', 'Network'],
  ['allowsNotifications', 'Notifications'],
  ['isCompanionAppInstalled', 'Rust+ app'],
  ['allowsNotificationAccess', 'Notification access'],
  ['isAccessRestricted', 'Restricted settings'],
  ['allowsCamera', 'Camera'],
  ['hasTorch', 'Torch'],
  ['isBatteryOptimized', 'Battery saving'],
  ['uses24HourClock', '24-hour clock'],
  ['isIphone', 'iPhone'],
  ['hasHeadphones', 'iPhone headphones'],
  ['isInCall', 'iPhone call'],
] as const;

function PhoneControls() {
  const [settings, setSettings] = useState(readPhoneSettings);

  useEffect(() => {
    const reloadSettings = () => setSettings(readPhoneSettings());
    window.addEventListener('storage', reloadSettings);
    return () => window.removeEventListener('storage', reloadSettings);
  }, []);
  return (
    <fieldset className="phone-controls">
      <legend>Simulated phone</legend>
      {SETTING_LABELS.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={({ target }) => {
              const newSettings = { ...settings, [name]: target.checked };
              setSettings(newSettings);
              writePhoneSettings(newSettings);
            }}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}

export function DesktopLayout() {
  return (
    <main className="desktop">
      <iframe title="Phone" className="phone" src={window.location.href} />
      <div className="controls">
        <iframe title="Simulator" src={PREVIEW_CONFIG.companionUrl} />
        <PhoneControls />
      </div>
    </main>
  );
}
