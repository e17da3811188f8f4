import { createRelayClient, type RelayClient, type RelayResult } from '@api/relayClient';
import { MAX_REDACTED_LABEL_LENGTH, type TipRequest } from '@api/relayContract';
import { getCycleStatus } from '@domain/cycle';
import { getFavouriteLabel } from '@domain/favourite';
import { memoizeByKey } from '@domain/memoizeByKey';
import { createRedactor } from '@domain/redaction';
import type { Language } from '@i18n/languages';

import { getPartnerData, getPartnerNames, selectHasAiConsent } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';

interface RelayAccess {
  client: RelayClient;
  installId: string;
  /** The fields that chat and tip requests share, already redacted. */
  sharedFields: TipRequest;
  /** Applies the rules of the selected language, and those of `typedLanguage` if it differs. */
  redactText(text: string, typedLanguage?: Language): string;
}

function createRequestRedactor(
  partnerNames: string[],
  language: Language,
): RelayAccess['redactText'] {
  const getRedactor = memoizeByKey((key: Language) =>
    createRedactor({ partnerNames, language: key }),
  );
  return (text, typedLanguage = language) => {
    const redactedText = getRedactor(typedLanguage)(text);
    return typedLanguage === language ? redactedText : getRedactor(language)(redactedText);
  };
}

/** The only code that constructs a relay client. It does so only with stored consent. */
export async function callRelay<Data>(
  { services, store }: StoreDependencies,
  sendRequest: (access: RelayAccess) => Promise<RelayResult<Data>>,
): Promise<RelayResult<Data>> {
  if (!(await services.networkMonitor.isOnline())) {
    return { ok: false, cause: 'offline' };
  }
  // Without a proof the relay answers 401, and the screen offers Restore.
  const purchaseProof = await services.billing.getPurchaseProof().catch(() => null);

  const state = store.getState();
  const partnerData = getPartnerData(state.tables);
  if (partnerData === null || !selectHasAiConsent(state)) {
    return { ok: false, cause: 'interrupted' };
  }
  const { profile, cycle, favourites, language } = partnerData;
  const { zone, cycleDay } = getCycleStatus(cycle, state.today);
  const redactText = createRequestRedactor(getPartnerNames(state.tables), language);
  const labels = favourites.map((favourite) =>
    redactText(getFavouriteLabel(favourite, language)).slice(0, MAX_REDACTED_LABEL_LENGTH),
  );

  return sendRequest({
    client: createRelayClient({ relayUrl: services.configuration.relayUrl, purchaseProof }),
    installId: profile.installId,
    sharedFields: { language, zone, cycleDay, favourites: labels },
    redactText,
  });
}
