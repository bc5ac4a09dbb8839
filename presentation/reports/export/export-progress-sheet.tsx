import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '@/presentation/i18n';
import { BottomSheet, Button, ProgressBar, Text, useTheme } from '@/presentation/theme';

import type { ExportControl } from './use-export';

export function ExportProgressSheet({ control }: { control: ExportControl }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateRange } = useDateFormat();
  const { status, cancelExport } = control;
  const progress = status?.progress ?? 0;

  return (
    <BottomSheet
      isOpen={status !== null}
      onClose={cancelExport}
      title={t('export.progressTitle')}
      subtitle={status ? formatDateRange(status.range) : undefined}
      footer={<Button label={t('common:actions.cancel')} variant="outline" onPress={cancelExport} />}
    >
      <View style={tw`gap-3`}>
        <Text variant="headline" isNumeric>{`${Math.floor(progress * 100)}%`}</Text>
        <ProgressBar label={t('export.progressTitle')} progress={progress} />
        <Text variant="secondary" color="muted">
          {t('export.progressHint')}
        </Text>
      </View>
    </BottomSheet>
  );
}
