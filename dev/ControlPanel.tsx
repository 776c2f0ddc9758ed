import { useEffect, useReducer, useState } from 'react';

import type { PreviewDevice } from './stand-ins/create-preview-device';
import { getPreviewState, resetPreview, updatePreviewState } from './stand-ins/preview-state';

const REFRESH_INTERVAL_MS = 300;
const HOUR_MS = 3_600_000;
const CLOCK_STEPS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 7 * 24 * HOUR_MS };
const STAND_IN_PAGES = ['article', 'slow', 'forbidden'];

/** Plays the part of the phone around the app. */
export function ControlPanel({ device }: { device: PreviewDevice }) {
  const { clock, notifier, shareReceiver, connectivity, appLifecycle } = device;
  const [text, setText] = useState(`${location.origin}/stand-in/article`);
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { isOnline, permission } = getPreviewState();
  const [nextNotification] = notifier.listPending();

  function setOnline(nextIsOnline: boolean): void {
    updatePreviewState({ isOnline: nextIsOnline });
    connectivity.setState({ isOnline: nextIsOnline });
    refreshPanel();
  }

  function setDenied(isDenied: boolean): void {
    const nextPermission = isDenied ? 'denied' : 'granted';
    updatePreviewState({ permission: nextPermission });
    notifier.setPermission(nextPermission);
    appLifecycle.setVisibility('foreground');
    refreshPanel();
  }

  return (
    <>
      <fieldset>
        <legend>Share</legend>
        <textarea
          aria-label="Text to share"
          value={text}
          onChange={(e) => setText(e.target.value)}
        />
        <button onClick={() => shareReceiver.shareText(text)}>Share to Morrowmark</button>
        <p>Stand-in pages:</p>
        {STAND_IN_PAGES.map((name) => (
          <button key={name} onClick={() => setText(`${location.origin}/stand-in/${name}`)}>
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        <p>{clock.getNow().toLocaleString()}</p>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.setNow(new Date(+clock.getNow() + durationMs))}>
            {label}
          </button>
        ))}
        <button
          disabled={!nextNotification}
          onClick={() => nextNotification && clock.setNow(nextNotification.fireAt)}
        >
          To next notification
        </button>
      </fieldset>
      <fieldset>
        <legend>Delivered notifications</legend>
        {notifier.listDelivered().map(({ id, title, kind }) => (
          <p key={id}>
            <button onClick={() => notifier.tapNotification(id)}>{title}</button>
            {kind === 'item' && (
              <>
                <button onClick={() => notifier.tapNotification(id, 'done')}>Done</button>
                <button onClick={() => notifier.tapNotification(id, 'snooze')}>Snooze</button>
              </>
            )}
          </p>
        ))}
        <p>{`${notifier.listPending().length} scheduled`}</p>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label>
          <input type="checkbox" checked={!isOnline} onChange={() => setOnline(!isOnline)} />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            checked={permission === 'denied'}
            onChange={(event) => setDenied(event.target.checked)}
          />
          Deny notifications
        </label>
        <button onClick={() => void resetPreview('none')}>Reset to a fresh install</button>
        <button onClick={() => void resetPreview('sample')}>Reset to the sample library</button>
      </fieldset>
    </>
  );
}
