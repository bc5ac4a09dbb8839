import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import { archiveMenuItem } from '@/core/menu/item-commands';
import type { MenuItem } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { ListGroup, ListRow, showToast, useCommand } from '@/presentation/theme';

import { useDeleteMenuItem } from '../use-delete-from-menu';

export function ItemRemovalRows({
  item,
  onRemoved,
}: {
  item: MenuItem;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation('menu');
  const context = useAccountContext();
  const deleteItem = useDeleteMenuItem();
  const name = getLocalizedName(item.names, useLanguage());
  const archive = useCommand(() => {
    archiveMenuItem(context, item.id);
    showToast(t('archive.archived', { name }));
    onRemoved();
  });

  return (
    <ListGroup>
      <ListRow
        icon="archive"
        label={t('item.archive')}
        description={t('archive.hint')}
        hasChevron={false}
        onPress={archive.run}
      />
      <ListRow
        icon="trash-2"
        label={t('item.delete')}
        isDestructive
        onPress={async () => {
          if (await deleteItem(item)) onRemoved();
        }}
      />
    </ListGroup>
  );
}
