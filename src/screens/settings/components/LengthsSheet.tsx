import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleLengthFields } from '@components/CycleLengthFields';
import { Button, SheetContent } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { areLengthsValid, type CycleLengths } from '@domain/cycleLengths';
import { useSheetTask } from '@hooks/useSheetTask';

export function LengthsSheet({ initialLengths }: { initialLengths: CycleLengths }): ReactElement {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const [lengths, setLengths] = useState(initialLengths);
  const [saveLengths, isSaving] = useSheetTask(() => updateProfile(lengths));

  return (
    <SheetContent title={t('settings.cycleSection')}>
      <CycleLengthFields lengths={lengths} onChange={setLengths} />
      <Button
        label={t('common.save')}
        isDisabled={!areLengthsValid(lengths)}
        isBusy={isSaving}
        onPress={saveLengths}
      />
    </SheetContent>
  );
}
