import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CyclePreview } from '@components/CyclePreview';
import { Banner, InlineError } from '@components/ui';
import { useStoreState } from '@context/AppStoreContext';
import { CORRECTION_WINDOW_DAYS } from '@domain/periodStart';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { replacePeriodStarts } from '@store/actions/periodActions';
import { getPartnerData } from '@store/selectors';

import { applyDraft, type DraftNotice, isErrorNotice, type PeriodDraft } from '../periodDraft';

interface DraftSummaryProps {
  draft: PeriodDraft;
  notice: DraftNotice | null;
}

/** Says what Save would do. */
export function DraftSummary({ draft, notice }: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const tables = useStoreState((state) => state.tables);

  const noticeText =
    notice &&
    t(`periodLog.${notice.kind}`, {
      date: 'nearbyDate' in notice ? formatShortDate(notice.nearbyDate) : undefined,
      limit: CORRECTION_WINDOW_DAYS,
    });
  if (noticeText !== null && isErrorNotice(notice)) {
    return <InlineError text={noticeText} />;
  }

  const savedData = getPartnerData({
    ...tables,
    ...replacePeriodStarts(tables, applyDraft(draft, tables.periodStarts)),
  });
  return (
    <>
      {noticeText !== null && <Banner text={noticeText} isAnnounced />}
      {savedData && <CyclePreview cycle={savedData.cycle} />}
    </>
  );
}
