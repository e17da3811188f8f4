import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, ButtonRow, Card } from '@components/ui';

import type { FakeServices } from '../createFakeServices';
import { STORE_OUTCOMES } from '../FakeBilling';
import { OptionChips } from './OptionChips';

export function BillingControls({ billing }: FakeServices): ReactElement {
  const { outcome } = useStore(billing.state);
  return (
    <Card>
      <OptionChips
        label="Store outcome"
        options={STORE_OUTCOMES}
        selectedOption={outcome}
        onSelect={(option) => billing.state.setState({ outcome: option })}
      />
      <ButtonRow>
        <Button
          label="Approve purchase"
          variant="tinted"
          isCompact
          onPress={() => billing.approvePurchase()}
        />
        <Button
          label="Expire"
          variant="tinted"
          isCompact
          onPress={() => billing.expireSubscription()}
        />
      </ButtonRow>
    </Card>
  );
}
