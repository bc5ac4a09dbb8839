import type { ReactElement } from 'react';

import type { PrintFailureCode } from '@/core/printing/print-tables';
import { Banner } from '@/presentation/theme';

import { useFailureNotice } from './use-failure-notice';

export function FailureBanner({ code }: { code: PrintFailureCode }): ReactElement {
  return <Banner tone="error" {...useFailureNotice(code)} />;
}
