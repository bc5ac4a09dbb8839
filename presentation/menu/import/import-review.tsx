import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { importMenu } from '@/core/menu/import/import-menu';
import type { ImportedMenu, LineError } from '@/core/menu/import/imported-menu';
import { countPlannedItems, planMenuImport } from '@/core/menu/import/plan-import';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';
import { useAccountContext } from '@/presentation/database/account-context';
import { Button, playSuccessHaptic, Screen, showToast, Text, useCommand } from '@/presentation/theme';

import { ReviewList } from './review-list';

interface ImportReviewProps {
  menu: ImportedMenu;
  fileName?: string;
  /** Returns to the step that produced `menu`. The back button and gesture call it too. */
  onBack: () => void;
  onFixLine?: (error: LineError) => void;
}

export function ImportReview({ menu, fileName, onBack, onFixLine }: ImportReviewProps): ReactElement {
  const { t } = useTranslation(['menuImport', 'common']);
  const context = useAccountContext();
  const router = useRouter();
  const navigation = useNavigation();
  const isImported = useRef(false);
  const plan = useMemo(() => planMenuImport(context.database, menu.items), [context.database, menu.items]);
  const { addedCount, updatedCount } = countPlannedItems(plan);
  const changeCount = addedCount + updatedCount;

  usePreventRemove(true, ({ data }) => (isImported.current ? navigation.dispatch(data.action) : onBack()));

  const runImport = useCommand(
    async () => {
      if (isImported.current) return;
      // The transaction is synchronous, so the button's spinner must be drawn first.
      await yieldToEventLoop();
      const counts = countPlannedItems(importMenu(context, menu.items));
      isImported.current = true;
      playSuccessHaptic();
      showToast(t('review.imported', { count: counts.addedCount + counts.updatedCount }), {
        tone: 'success',
      });
      router.dismissTo('/menu');
    },
    { failureMessage: t('review.failed') },
  );

  const footer =
    changeCount === 0 ? (
      <Button
        variant="secondary"
        label={t(fileName ? 'file.chooseAnother' : 'paste.editList')}
        onPress={onBack}
      />
    ) : (
      <>
        {menu.errors.length > 0 && (
          <Text variant="label" color="warning" align="center">
            {t('review.leftOut', { count: menu.errors.length })}
          </Text>
        )}
        <Button
          label={t('review.import', { count: changeCount })}
          isLoading={runImport.isRunning}
          onPress={runImport.run}
        />
      </>
    );

  return (
    <Screen
      title={t('review.title')}
      subtitle={fileName}
      onBack={onBack}
      isScrollable={false}
      isPadded={false}
      footer={footer}
    >
      <ReviewList plan={plan} errors={menu.errors} onFixLine={onFixLine} />
    </Screen>
  );
}
