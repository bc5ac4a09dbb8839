import { type Href, useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/presentation/theme';

export function LinkRow({
  href,
  ...rowProps
}: { href: Href } & ComponentProps<typeof ListRow>): ReactElement {
  const router = useRouter();
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
