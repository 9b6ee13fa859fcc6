import { DevPanel } from './panel/DevPanel';
import { useDevState } from './panel/use-dev-state';
import { PushBanner } from './PushBanner';
import { readBrowserSetting } from './server-urls';

export function DevOverlay() {
  const devState = useDevState();
  return (
    <>
      {devState && !readBrowserSetting('hidePanel') && <DevPanel devState={devState} />}
      {!readBrowserSetting('hidePushes') && <PushBanner />}
    </>
  );
}
