import type { TFunction } from 'i18next';

import type { WidgetState } from '@domain/widgetSnapshot';

import { CrownIcon, HeartHandshakeIcon, type Icon } from '../ui/icons';

interface WidgetNotice {
  icon: Icon;
  toneName: 'brand' | 'premium';
  title: string;
  caption?: string;
}

/** Returns what a widget shows in a state without cycle data. */
export function getWidgetNotice(
  state: Exclude<WidgetState, { kind: 'entry' }>,
  t: TFunction,
): WidgetNotice {
  if (state.kind === 'premiumRequired') {
    return { icon: CrownIcon, toneName: 'premium', title: state.title, caption: state.caption };
  }
  const title = state.kind === 'setup' ? t('widget.setup') : state.title;
  return { icon: HeartHandshakeIcon, toneName: 'brand', title };
}
