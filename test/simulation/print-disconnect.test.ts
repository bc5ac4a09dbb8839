import { isDeepStrictEqual } from 'node:util';

import { queueDocument } from '@/core/printing/queue-print';
import { createDocument, createTotalRow } from '@/core/receipts/receipt-rows';
import {
  printDocument,
  retryFailedJobs,
  startPrintingOutlet,
  waitUntilQueueIsIdle,
} from '@/test/support/printing-factories';

test('a disconnect at any byte of a job, then Retry, prints one clean copy', async () => {
  const { context, printer, failures } = startPrintingOutlet({}, { paperWidthMm: 80 });
  // Every command that a job can hold, with a band of the maximum size.
  const document = createDocument('en', [
    { type: 'text', text: 'Sample', align: 'center', emphasis: 'huge' },
    { type: 'ruler' },
    createTotalRow('Total', 84_00),
  ]);
  const expectedSlip = await printDocument(context, document, { paperWidthMm: 80 });
  queueDocument(context, 'Slip', document);
  await waitUntilQueueIsIdle(context);
  const statusRequestLength = 3;
  const byteCount = printer.receivedBytes.length - statusRequestLength;

  for (let offset = 0; offset < byteCount; offset += 1) {
    Object.assign(printer, { receivedBytes: [], writes: [], bytesUntilDisconnect: offset });
    queueDocument(context, 'Slip', document);
    await waitUntilQueueIsIdle(context);
    const interruptedLength = printer.receivedBytes.length;
    await retryFailedJobs(context);

    const isLastSlipClean = isDeepStrictEqual(printer.getSlips().at(-1), expectedSlip);
    // The earlier slips are the part printed before the disconnect.
    const retriedTitleCount =
      Buffer.from(printer.receivedBytes.slice(interruptedLength)).toString('latin1').split('Sample').length -
      1;
    expect({ offset, isLastSlipClean, retriedTitleCount }).toEqual({
      offset,
      isLastSlipClean: true,
      retriedTitleCount: 1,
    });
  }
  expect(failures).toHaveLength(byteCount);
}, 300_000);
