import { readFileSync } from 'node:fs';

import type { AccountContext } from '@/core/database/account-context';
import { importMenu } from '@/core/menu/import/import-menu';
import { listActiveMenu, type Menu } from '@/core/menu/menu-queries';
import { parseMenuText } from '@/core/menu/parse-menu-text';
import { createOutlet } from '@/core/outlet/outlet';
import type { PickedFile } from '@/core/platform/file-picker';

import { createTestContext, type TestContext } from './test-context';

/** An outlet with no categories. */
export function createMenuContext(): TestContext {
  const context = createTestContext();
  createOutlet(context, { name: 'Sample Bhavan', stateCode: '33' });
  return context;
}

/** `menu.csv` has five items. `price-list.txt` has 150 lines: 129 items in 11 categories. */
export function readMenuFixture(fileName: 'menu.csv' | 'price-list.txt'): string {
  return readFileSync(`test/fixtures/menu/${fileName}`, 'utf8');
}

export function importMenuText(context: AccountContext, text: string): Menu {
  importMenu(context, parseMenuText(text).items);
  return listActiveMenu(context.database);
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
