import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PreviewControls } from '@/dev/preview/preview-controls';
import { SCREEN_SIZES, type ScreenSizeName } from '@/dev/preview/screen-sizes';

import { ToolsPanel } from './tools-panel';
import { PANEL_WIDTH, TOOLS_STYLES } from './tools-styles';

const MIN_WINDOW_WIDTH = 900;
const FRAME_MARGIN = 56;
const REFRESH_INTERVAL_MS = 500;

/** A narrow or automated browser gets the app alone, unless the URL ends in `?tools`. */
export function shouldShowTools(): boolean {
  if (window !== window.top) return false;
  const isRequested = new URLSearchParams(location.search).has('tools');
  return isRequested || (window.innerWidth >= MIN_WINDOW_WIDTH && !navigator.webdriver);
}

/** Runs the app in an iframe, so that it measures the frame and not the window, beside the tools. */
export function ToolsPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<ScreenSizeName>('phone');
  // A new object on each refresh renders the fakes' mutable state again.
  const [frameState, setFrameState] = useState<{ controls?: PreviewControls }>({});
  const windowSize = useWindowDimensions();

  useEffect(() => {
    const refreshState = (): void =>
      setFrameState({ controls: frameRef.current?.contentWindow?.raseedPreview });
    const timer = setInterval(refreshState, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { width, height } = SCREEN_SIZES[sizeName];
  const scale = Math.min(
    1,
    (windowSize.width - PANEL_WIDTH - FRAME_MARGIN) / width,
    (windowSize.height - FRAME_MARGIN) / height,
  );

  return (
    <div className="tools-page">
      <style>{TOOLS_STYLES}</style>
      <main>
        <iframe
          ref={frameRef}
          title="Raseed"
          src={location.pathname}
          style={{ width, height, transform: `translate(-50%, -50%) scale(${scale})` }}
        />
      </main>
      <aside>
        <h1>Raseed preview</h1>
        <label>
          Screen
          <select value={sizeName} onChange={(event) => setSizeName(event.target.value as ScreenSizeName)}>
            {Object.entries(SCREEN_SIZES).map(([name, size]) => (
              <option key={name} value={name}>{`${name} (${size.width} × ${size.height})`}</option>
            ))}
          </select>
        </label>
        <button onClick={() => frameRef.current?.contentWindow?.location.replace('/')}>
          Restart the app
        </button>
        {frameState.controls && <ToolsPanel controls={frameState.controls} />}
      </aside>
    </div>
  );
}
