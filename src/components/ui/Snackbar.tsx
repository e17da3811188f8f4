import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { SnackbarMessage } from '@context/SnackbarContext';
import { useTheme } from '@context/ThemeContext';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { RADIUS, SPACING } from '@theme/layout';

import { FadeInView } from './FadeInView';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss(): void;
}

export function Snackbar({ message: { text, action }, onDismiss }: SnackbarProps): ReactElement {
  const theme = useTheme();
  useAnnouncement(text);

  return (
    <FadeInView>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.snackbar, { backgroundColor: theme.text }]}
      >
        <Text variant="secondary" role="alert" color={theme.background} style={styles.text}>
          {text}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color={theme.brand.tint}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Pressable>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.lg,
  },
  text: { flexBasis: 150, flexGrow: 1, paddingVertical: 14 },
});
