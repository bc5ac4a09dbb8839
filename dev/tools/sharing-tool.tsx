import type { ReactElement } from 'react';

import type { SharedFile } from '@/dev/fakes/fake-share-sheet';
import type { PreviewControls } from '@/dev/preview/preview-controls';

import { ToolSection } from './tool-section';
import { ToolSwitch } from './tool-switch';

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function SharingTool({ controls }: { controls: PreviewControls }): ReactElement {
  const { openedUrls } = controls.services.linkOpener;
  const { sharedFiles, sharedTexts } = controls.services.shareSheet;

  return (
    <>
      <ToolSection title="Opened links">
        <ToolSwitch
          label="WhatsApp is installed"
          getValue={() => controls.getSettings().isWhatsAppInstalled}
          onChange={(isWhatsAppInstalled) => controls.updateSettings({ isWhatsAppInstalled })}
        />
        {openedUrls.map((url, index) => <pre key={index}>{decodeURIComponent(url)}</pre>).reverse()}
      </ToolSection>
      <ToolSection title="Shared files and texts">
        {sharedFiles.length + sharedTexts.length === 0 && <p>Nothing yet.</p>}
        {sharedFiles.map((file, index) => (
          <button key={index} onClick={() => downloadFile(file)}>
            Download {file.fileName}
          </button>
        ))}
        {sharedTexts.map((text, index) => <pre key={index}>{text}</pre>).reverse()}
      </ToolSection>
    </>
  );
}
