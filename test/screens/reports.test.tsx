import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updateSyncProgress } from '@/core/sync/sync-progress';
import { selectReportPeriod } from '@/presentation/reports/report-period-store';
import { renderApp } from '@/test/support/render-app';
import { saveBills } from '@/test/support/sync-phone';

beforeEach(() => selectReportPeriod({ preset: 'today' }));
afterEach(() => jest.restoreAllMocks());

test("yesterday's report leaves out today's bills", async () => {
  const { user } = await renderApp({ path: '/reports', arrange: (context) => saveBills(context, 2) });
  expect(within(await screen.findByTestId('sales-figure')).getByText('₹84')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Yesterday' }));

  expect(screen.getByText('No bills on these dates')).toBeOnTheScreen();
});

test('sales without a recipe show no margin', async () => {
  await renderApp({ path: '/reports', arrange: (context) => saveBills(context, 1) });

  expect(await screen.findByText(/None of these sales had a recipe/)).toBeOnTheScreen();
  expect(screen.queryByText('Gross margin')).not.toBeOnTheScreen();
});

test('an export during a restore is refused with the reason', async () => {
  const { user, services } = await renderApp({
    path: '/reports',
    arrange(context) {
      saveBills(context, 1);
      updateSyncProgress(context.database, { restoreStage: 'history', backfillCursor: 100 });
    },
  });

  await user.press(await screen.findByRole('button', { name: 'Export' }));
  await user.press(await screen.findByText('Sales report'));

  expect(await screen.findByText(/Older bills are still being restored/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('a link with an invalid date shows Page not found', async () => {
  await renderApp({ path: '/report/bills?startDate=2026-02-30&endDate=x&dimension=total&title=Sales' });

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test("on Android 12, Notifications links to the system's exact alarm setting", async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const { user, services } = await renderApp({ path: '/more/notifications' });

  await user.press(await screen.findByText('Get it on time'));

  expect(services.linkOpener.openedUrls).toEqual([expect.stringContaining('REQUEST_SCHEDULE_EXACT_ALARM')]);
});
