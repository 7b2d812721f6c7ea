import { usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import * as v from 'valibot';
import { Button } from '@components/ui/Button';
import { Confirm } from '@components/ui/Confirm';
import { Notice } from '@components/ui/Notice';
import { StackPage } from '@components/ui/StackPage';
import { SectionLabel, Text } from '@components/ui/Text';
import type { StackRoutes } from '@hooks/routes';
import { coordinatesLabel } from '@lib/geo/coordinates';
import { PlaceName, whereabouts } from '@lib/geo/place';
import { dotted } from '@lib/util/text';
import { renamePlace } from '@stores/places';
import { colors, radius, space, TOUCH_TARGET } from '@theme/tokens';
import { fonts, LARGEST_TEXT_SCALE } from '@theme/typography';

export function RenamePlaceScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'RenamePlace'>) {
  const { place } = route.params;
  const [text, setText] = useState(place.name);
  const [hasTried, setTried] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);
  const name = v.safeParse(PlaceName, text);
  const isBlank = !text.trim();
  // A field that was only just cleared is no mistake yet.
  const problem = hasTried || !isBlank ? name.issues?.[0].message : undefined;

  usePreventRemove(!isDone && !isBlank && text !== place.name, () => setAsking(true));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  function save() {
    setTried(true);
    if (!name.success) return;
    void renamePlace(place, name.output);
    setDone(true);
  }

  return (
    <StackPage title="Rename place" footer={<Button title="Save name" onPress={save} />}>
      <SectionLabel>Name</SectionLabel>
      <TextInput
        aria-label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        selectionColor={colors.accentText}
        style={styles.field}
      />
      {problem && <Notice icon="error-outline" text={problem} />}
      <Text variant="meta">{dotted(whereabouts(place), coordinatesLabel(place))}</Text>
      <Text variant="meta">Alerts call the place by this name.</Text>
      {isAsking && (
        <Confirm
          title="Discard the new name?"
          message={`The place will still be called ${place.name}.`}
          action="Discard"
          onConfirm={() => setDone(true)}
          onClose={() => setAsking(false)}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
