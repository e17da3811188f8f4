import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletRow, Button, ButtonRow, Card } from './ui';
import { LightbulbIcon } from './ui/icons';
import { useActions } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSnackbar } from '@context/SnackbarContext';
import { getSuggestedCycleLength } from '@domain/cycleHistory';
import { areLengthsValid } from '@domain/cycleLengths';
import { useTask } from '@hooks/useTask';

/** Offers the length that the history suggests, until it is answered for the current anchor. */
export function CycleLengthSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const showSnackbar = useSnackbar();
  const { cycle, profile, startDates } = usePartnerData();
  const configuredLength = cycle.cycleLength;
  const suggestedLength = getSuggestedCycleLength(startDates, configuredLength);

  const [chooseLength] = useTask(async (cycleLength: number) => {
    await updateProfile({ cycleLength, suggestionAnchorDate: cycle.anchorDate });
    showSnackbar({ text: t('periodLog.lengthChosen', { length: cycleLength }) });
  });

  if (
    suggestedLength === null ||
    profile.suggestionAnchorDate === cycle.anchorDate ||
    !areLengthsValid({ ...cycle, cycleLength: suggestedLength })
  ) {
    return null;
  }
  return (
    <Card>
      <BulletRow
        icon={LightbulbIcon}
        text={t('periodLog.suggestion', {
          suggested: suggestedLength,
          configured: configuredLength,
        })}
      />
      <ButtonRow>
        <Button
          label={t('periodLog.useLength', { length: suggestedLength })}
          variant="tinted"
          isCompact
          onPress={() => chooseLength(suggestedLength)}
        />
        <Button
          label={t('periodLog.keepLength', { length: configuredLength })}
          variant="outlined"
          isCompact
          onPress={() => chooseLength(configuredLength)}
        />
      </ButtonRow>
    </Card>
  );
}
