import * as z from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPremiumActive({ premium, expiresAt }: Entitlement, now: Date): boolean {
  return premium && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}
