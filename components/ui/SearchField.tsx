import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@theme/tokens';
import { fonts } from '@theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, onFocus, onSubmit, autoFocus }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={120}
        maxFontSizeMultiplier={1.4}
        selectionColor={colors.accentText}
        style={styles.input}
      />
      {value ? (
        <IconButton icon="close" label="Clear search" color={colors.muted} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
