import type * as z from 'zod';

import { chatMessageSchema, chatThreadSchema } from '@domain/chat';
import { completedActionSchema } from '@domain/completedAction';
import { dailyTipSchema } from '@domain/dailyTip';
import { entitlementSchema } from '@domain/entitlement';
import { favouriteSchema } from '@domain/favourite';
import { periodStartSchema } from '@domain/periodStart';
import { partnerNameSchema, profileSchema } from '@domain/profile';

/** A table's name is also its storage key. `profile` and `entitlement` have at most one row. */
export const ROW_SCHEMAS = {
  profile: profileSchema,
  partnerNames: partnerNameSchema,
  periodStarts: periodStartSchema,
  favourites: favouriteSchema,
  dailyTips: dailyTipSchema,
  completedActions: completedActionSchema,
  entitlement: entitlementSchema,
  chatThreads: chatThreadSchema,
  chatMessages: chatMessageSchema,
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Tables = { [Name in TableName]: z.infer<(typeof ROW_SCHEMAS)[Name]>[] };

/** The groups load separately, so Today does not wait for the chats. */
export type TableGroup = 'core' | 'chat';

export const TABLE_GROUPS: Record<TableName, TableGroup> = {
  profile: 'core',
  partnerNames: 'core',
  periodStarts: 'core',
  favourites: 'core',
  dailyTips: 'core',
  completedActions: 'core',
  entitlement: 'core',
  chatThreads: 'chat',
  chatMessages: 'chat',
};

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export const EMPTY_TABLES: Tables = {
  profile: [],
  partnerNames: [],
  periodStarts: [],
  favourites: [],
  dailyTips: [],
  completedActions: [],
  entitlement: [],
  chatThreads: [],
  chatMessages: [],
};
