import { countCharacters, normalizeText } from '@breachbell/domain';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { FONTS, RADIUS, SPACING } from '../theme';
import { SectionTitle } from './Section';
import { Typography } from './Typography';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Only screen readers get the label. */
  isLabelHidden?: boolean;
  trailing?: ReactNode;
  value: string;
  /** Shows a counter. Longer input is kept, so that a paste loses nothing. */
  maxCharacterCount?: number;
  errorMessage?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  trailing,
  maxCharacterCount,
  errorMessage,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(normalizeText(inputProps.value));
  const validBorderColor = isFocused ? colors.accent : colors.border;
  useAnnouncement(errorMessage);
  return (
    <View>
      {!isLabelHidden && <SectionTitle title={label} />}
      <View
        style={[
          styles.frame,
          inputProps.multiline && styles.multilineFrame,
          {
            backgroundColor: colors.background,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          returnKeyType="done"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {maxCharacterCount !== undefined && (
          <Typography
            variant="caption"
            color={
              characterCount > maxCharacterCount ? 'danger' : 'textSecondary'
            }
          >
            {characterCount} / {maxCharacterCount}
          </Typography>
        )}
        {trailing}
      </View>
      {errorMessage ? (
        <Typography
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  multilineFrame: { alignItems: 'flex-end', paddingVertical: SPACING.md },
  multilineInput: { minHeight: 76, padding: 0, textAlignVertical: 'top' },
  error: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
