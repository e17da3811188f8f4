import { isPremiumActive } from './entitlement';

const EXPIRES_AT = '2026-06-10T12:00:00.000Z';

describe('isPremiumActive', () => {
  it('is true until the last millisecond before expiresAt', () => {
    const now = new Date('2026-06-10T11:59:59.999Z');

    expect(isPremiumActive({ premium: true, expiresAt: EXPIRES_AT }, now)).toBe(true);
  });

  it('is false at expiresAt', () => {
    expect(isPremiumActive({ premium: true, expiresAt: EXPIRES_AT }, new Date(EXPIRES_AT))).toBe(
      false,
    );
  });

  it('is false without the premium flag, even before expiresAt', () => {
    expect(isPremiumActive({ premium: false, expiresAt: EXPIRES_AT }, new Date(0))).toBe(false);
  });
});
