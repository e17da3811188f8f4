import { useEffect, useState } from 'react';

import { useDependencies } from '@context/DependenciesContext';

type OfferState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; price: string };

export function useOffer(): [offer: OfferState, reloadOffer: () => void] {
  const { billing } = useDependencies();
  const [offer, setOffer] = useState<OfferState>({ status: 'loading' });

  useEffect(() => {
    if (offer.status === 'loading') {
      billing.getOffer().then(
        ({ price }) => setOffer({ status: 'ready', price }),
        () => setOffer({ status: 'failed' }),
      );
    }
  }, [billing, offer.status]);

  return [offer, () => setOffer({ status: 'loading' })];
}
