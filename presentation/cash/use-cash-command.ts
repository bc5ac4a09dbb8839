import { useTranslation } from 'react-i18next';

import { useCommand } from '@/presentation/theme';

/** `useCommand` with the messages for the refusals of core/cash. */
export function useCashCommand<Input>(
  command: (input: Input) => unknown,
): (input: Input) => Promise<boolean> {
  const { t } = useTranslation('cash');
  const getErrorMessage = (code: string): string | undefined =>
    code === 'historyIncomplete' || code === 'futureDate' ? t(`errors.${code}`) : undefined;
  return useCommand(command, { getErrorMessage }).run;
}
