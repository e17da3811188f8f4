import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, NavigationBar, Screen, Text } from '@components/ui';
import { CheckIcon } from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { getActionKey, renderCompletedAction } from '@domain/completedAction';
import { useDateFormatter } from '@hooks/useDateFormatter';

/** Today links here only when there is at least one completed action. */
export function RecentActionsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const partnerData = usePartnerData();
  const { formatShortDate } = useDateFormatter();
  const completedActions = useStoreState((state) => state.tables.completedActions);

  return (
    <Screen hasOwnScrolling header={<NavigationBar title={t('recentActions.title')} />}>
      <CardList
        items={[...completedActions].reverse()}
        header={<Text variant="secondary">{t('recentActions.intro')}</Text>}
        getKey={getActionKey}
        renderRow={(action) => (
          <ListRow
            icon={CheckIcon}
            tone={theme.zone[action.zone]}
            title={renderCompletedAction(partnerData, action)}
            subtitle={`${formatShortDate(action.date)} · ${t(`zone.${action.zone}.name`)}`}
          />
        )}
      />
    </Screen>
  );
}
