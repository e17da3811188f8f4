import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerNameField } from '@components/PartnerNameField';
import { Button, SheetContent } from '@components/ui';
import { useActions } from '@context/AppStoreContext';
import { useDiscardConfirmation } from '@context/UnsavedTextContext';
import { isPartnerNameTooLong } from '@domain/profile';
import { useSheetTask } from '@hooks/useSheetTask';

export function NameSheet({ initialName }: { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const { renamePartner } = useActions();
  const [typedName, setTypedName] = useState(initialName);
  useDiscardConfirmation(typedName !== initialName);
  const [saveName, isSaving] = useSheetTask(() => renamePartner(typedName));

  return (
    <SheetContent title={t('settings.name')} body={t('setup.namePrivacy')}>
      <PartnerNameField
        autoFocus
        value={typedName}
        onChangeText={setTypedName}
        onSubmit={saveName}
      />
      <Button
        label={t('common.save')}
        isDisabled={isPartnerNameTooLong(typedName)}
        isBusy={isSaving}
        onPress={saveName}
      />
    </SheetContent>
  );
}
