import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { SalesReport } from '@/core/reports/sales-report';
import { type Action, Card, SectionTitle, useTheme } from '@/presentation/theme';

export interface SectionProps {
  report: SalesReport;
}

export function ReportSection({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: Action }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3 pt-2`}>
      <SectionTitle title={title} action={action} />
      <Card style={tw`gap-3`}>{children}</Card>
    </View>
  );
}
