import { type ReactElement, useMemo, useState } from 'react';

import type { LineError } from '@/core/menu/import/imported-menu';
import { parseMenuText, splitLines } from '@/core/menu/parse-menu-text';
import { useDisclosure } from '@/presentation/theme';

import { FixLineSheet } from './fix-line-sheet';
import { ImportReview } from './import-review';
import { PasteEditor } from './paste-editor';

export function PasteScreen(): ReactElement {
  const [text, setText] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);
  const [selectedError, setSelectedError] = useState<LineError>();
  const fixSheet = useDisclosure();
  const menu = useMemo(() => (isReviewing ? parseMenuText(text) : null), [isReviewing, text]);

  function openFixSheet(error: LineError): void {
    setSelectedError(error);
    fixSheet.open();
  }

  function replaceLine(lineNumber: number, lineText: string): void {
    const lines = splitLines(text);
    lines[lineNumber - 1] = lineText;
    setText(lines.join('\n'));
  }

  if (!menu) return <PasteEditor text={text} onChangeText={setText} onReview={() => setIsReviewing(true)} />;
  return (
    <>
      <ImportReview menu={menu} onBack={() => setIsReviewing(false)} onFixLine={openFixSheet} />
      {selectedError && <FixLineSheet sheet={fixSheet} error={selectedError} onReplace={replaceLine} />}
    </>
  );
}
