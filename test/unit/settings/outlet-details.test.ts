import { findLogoBase64, findOutlet, getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { completeSetup, getOutletDetailsInput, saveOutletDetails } from '@/core/outlet/outlet-details';
import { outletDetailsSchema } from '@/core/outlet/outlet-schema';
import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { createOutletInput } from '@/test/support/settings-factories';
import { createTestContext } from '@/test/support/test-context';

const DETAILS = outletDetailsSchema.parse(createOutletInput({ logoBase64: 'first-logo' }));

async function createSetUpContext() {
  const context = createTestContext();
  await completeSetup(context, DETAILS, '4321');
  return context;
}

test('Setup stores the outlet, the logo and the PIN', async () => {
  const context = await createSetUpContext();

  const outlet = getOutlet(context.database);

  expect(outlet).toMatchObject({ name: 'Sample Cafe', billPrefix: 'INV', isBackOfficeLocked: false });
  expect(findLogoBase64(context.database, outlet.logoId)).toBe('first-logo');
  expect(await verifyOwnerPin(context, '4321')).toEqual({ status: 'correct' });
});

test.each([1, 2, 3, 4, 5, 6])('Setup stores nothing when write %i fails', async (writeNumber) => {
  const context = createTestContext();
  context.services.databaseFiles.failWrite(writeNumber);

  await expect(completeSetup(context, DETAILS, '4321')).rejects.toThrow();

  expect(findOutlet(context.database)).toBeUndefined();
  expect(await verifyOwnerPin(context, '4321')).toMatchObject({ status: 'incorrect' });
});

test('saving the unedited form changes no field', async () => {
  const context = await createSetUpContext();
  updateOutlet(context, { packingChargePaise: 1250, receiptFooter: 'Thank you', addressLines: ['1', '2'] });
  const expected = getOutlet(context.database);

  saveOutletDetails(context, outletDetailsSchema.parse(getOutletDetailsInput(context.database)));

  expect(getOutlet(context.database)).toEqual(expected);
});

test('a replaced logo stays available to the bills that refer to it', async () => {
  const context = await createSetUpContext();
  const previousLogoId = getOutlet(context.database).logoId;

  saveOutletDetails(context, { ...DETAILS, logoBase64: 'second-logo' });

  expect(findLogoBase64(context.database, getOutlet(context.database).logoId)).toBe('second-logo');
  expect(findLogoBase64(context.database, previousLogoId)).toBe('first-logo');
});
