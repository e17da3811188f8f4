import { type ReactElement, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@theme/layout';
import { FONT_FAMILIES } from '@theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  isInvalid?: boolean;
}

export function TextInput({
  label,
  isInvalid = false,
  style,
  ...props
}: TextInputProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? theme.brand.text : theme.border;
  const borderColor = isInvalid ? theme.error.text : validBorderColor;

  return (
    <NativeTextInput
      {...props}
      aria-label={label}
      cursorColor={theme.brand.text}
      keyboardAppearance={theme.colorScheme}
      placeholderTextColor={theme.textCaption}
      // iOS colours the cursor through this prop. Android would draw an opaque highlight with it.
      selectionColor={Platform.OS === 'ios' ? theme.brand.text : undefined}
      style={[
        styles.input,
        { backgroundColor: theme.surface, borderColor, color: theme.text },
        style,
      ]}
      onBlur={() => setIsFocused(false)}
      onFocus={() => setIsFocused(true)}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight would misalign single-line input on iOS.
  input: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
});
