import type { Zone } from '@domain/zone';

/** A background and a text colour with a contrast above 4.5:1 on it. */
export interface Tone {
  tint: string;
  text: string;
}

/** `fill` is for graphics only. */
interface ZoneTone extends Tone {
  fill: string;
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  scrim: string;
  switchTrack: string;
  text: string;
  textSecondary: string;
  textCaption: string;
  /** The text colour on a background of `brand.text`. */
  onBrand: string;
  brand: Tone;
  premium: Tone;
  error: Tone;
  zone: Record<Zone, ZoneTone>;
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  background: '#FAF7F3',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EDE7',
  border: '#EAE5E0',
  scrim: '#241F2B80',
  switchTrack: '#98929C',
  text: '#241F2B',
  textSecondary: '#5C5661',
  textCaption: '#6B6570',
  onBrand: '#FFFFFF',
  brand: { tint: '#D4EBEE', text: '#0E5F72' },
  premium: { tint: '#F8F1E2', text: '#7D5620' },
  error: { tint: '#FBE9E9', text: '#B92222' },
  zone: {
    period: { fill: '#E11D48', tint: '#FDECEF', text: '#B4153A' },
    recovery: { fill: '#3E86D6', tint: '#E8F0FA', text: '#1F5FA8' },
    green: { fill: '#2E9E63', tint: '#E3F1E8', text: '#1C6B42' },
    pms: { fill: '#C9820F', tint: '#FBF3E2', text: '#85540A' },
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  background: '#0F1113',
  surface: '#181A1D',
  surfaceMuted: '#212428',
  border: '#2C3036',
  scrim: '#000000B3',
  switchTrack: '#666B73',
  text: '#E6E8EA',
  textSecondary: '#A8ADB3',
  textCaption: '#969BA2',
  onBrand: '#07303A',
  brand: { tint: '#0A3742', text: '#89C6CD' },
  premium: { tint: '#332A18', text: '#D9B25C' },
  error: { tint: '#3A2222', text: '#F08A8A' },
  zone: {
    period: { fill: '#F06284', tint: '#3A2228', text: '#F58AA3' },
    recovery: { fill: '#6AA5EA', tint: '#1F2A3A', text: '#8DB8EE' },
    green: { fill: '#4DBB83', tint: '#16281E', text: '#6FCF9C' },
    pms: { fill: '#E8A23D', tint: '#3A3020', text: '#EDB563' },
  },
};

/** The gold surface is the same in both themes. */
export const PREMIUM_GRADIENT: [string, string] = ['#F3D795', '#E3B75C'];
export const ON_PREMIUM_GRADIENT = '#2B1D05';

/** The backdrop of the widget previews, and the colours of a Lock Screen widget on it. */
export const WALLPAPER_GRADIENT: [string, string] = ['#0B4856', '#2F7887'];
export const WALLPAPER_TONE: Tone = { tint: '#FFFFFF24', text: '#FFFFFF' };
