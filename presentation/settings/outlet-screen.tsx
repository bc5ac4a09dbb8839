import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOutletDetailsInput, saveOutletDetails } from '@/core/outlet/outlet-details';
import { type OutletDetails, outletDetailsSchema } from '@/core/outlet/outlet-schema';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Button,
  Screen,
  SectionTitle,
  showToast,
  useCommand,
  useDiscardGuard,
  useGoBack,
  useTheme,
} from '@/presentation/theme';

import { CounterFields } from './counter-fields';
import { PrintingFields } from './printing-fields';
import { ProfileFields } from './profile-fields';
import { TaxFields } from './tax-fields';
import { useLongFormSubmit } from './use-long-form-submit';
import { useRevalidation } from './use-revalidation';

export function OutletScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['settings', 'common']);
  const goBack = useGoBack();
  const context = useAccountContext();
  const [defaultValues] = useState(() => getOutletDetailsInput(context.database));
  const form = useForm({ resolver: zodResolver(outletDetailsSchema), defaultValues });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  useRevalidation(form);

  const save = useCommand((details: OutletDetails) => {
    saveOutletDetails(context, details);
    showToast(t('outlet.saved'), { tone: 'success' });
    allowLeave();
    goBack();
  });
  const submit = useLongFormSubmit(form, save.run);
  const sectionStyle = tw`mt-3 gap-4`;

  return (
    <FormProvider {...form}>
      <Screen title={t('outlet.title')} footer={<Button label={t('common:actions.save')} onPress={submit} />}>
        <ProfileFields />
        <View style={sectionStyle}>
          <SectionTitle title={t('outlet.sections.tax')} />
          <TaxFields />
        </View>
        <View style={sectionStyle}>
          <SectionTitle title={t('outlet.sections.bills')} />
          <PrintingFields />
        </View>
        <View style={sectionStyle}>
          <SectionTitle title={t('outlet.sections.counter')} />
          <CounterFields />
        </View>
      </Screen>
    </FormProvider>
  );
}
