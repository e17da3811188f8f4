import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import type { Tone } from '@theme/colors';

import type { Icon } from './icons';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: TileIcon, tone, size = 36 }: IconTileProps): ReactElement {
  const theme = useTheme();
  const { tint, text } = tone ?? theme.brand;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: tint, borderRadius: size / 3, height: size, width: size },
      ]}
    >
      <TileIcon color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
