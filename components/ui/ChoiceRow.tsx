import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { space } from '@theme/tokens';
import { Chip } from './Chip';
import { LinkRow } from './Rows';

interface Props<Value> {
  icon: IconName;
  title: string;
  detail?: string;
  choices: readonly { value: Value; text: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that opens in place to offer a few choices. */
export function ChoiceRow<Value>({ choices, value, onChange, ...row }: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <LinkRow
        {...row}
        value={choices.find((choice) => choice.value === value)?.text}
        trailingIcon={open ? 'expand-less' : 'expand-more'}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View role="radiogroup" aria-label={row.title} style={styles.choices}>
          {choices.map((choice) => (
            <Chip
              key={choice.text}
              role="radio"
              text={choice.text}
              selected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingBottom: space.sm },
});
