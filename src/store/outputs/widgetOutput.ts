import { buildWidgetSnapshot } from '@domain/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@domain/widgetSnapshot';
import { getTranslator } from '@i18n/i18n';
import type { Services } from '@services/Dependencies';

import { getPartnerData } from '../selectors';
import type { Output } from './Output';

/** The value is null before Setup, when the widgets show the setup prompt. */
export function createWidgetOutput({
  clock,
  widgetStorage,
}: Services): Output<WidgetSnapshot | null> {
  return {
    selectInputs: ({ tables }) => [tables.profile, tables.periodStarts, tables.entitlement],

    buildValue({ tables }) {
      const partnerData = getPartnerData(tables);
      if (partnerData === null) {
        return null;
      }
      return buildWidgetSnapshot({
        cycle: partnerData.cycle,
        entitlement: tables.entitlement[0],
        now: clock.getNow(),
        t: getTranslator(partnerData.language),
      });
    },

    serializeValue: (snapshot) => JSON.stringify({ ...snapshot, updatedAt: undefined }),

    writeValue: (snapshot) =>
      snapshot === null ? widgetStorage.clearSnapshot() : widgetStorage.writeSnapshot(snapshot),
  };
}
