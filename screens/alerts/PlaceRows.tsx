import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clearTypedPlace, removePlace } from '@components/places/changePlaces';
import { IconButton } from '@components/ui/IconButton';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { useTightFit } from '@hooks/useTightFit';
import { SAVED_PLACE_LIMIT, savedPlaceId, whereabouts, type NamedPoint } from '@lib/geo/place';
import { NOT_SERVED } from '@lib/model/tsunamiWording';
import { serviceAt } from '@lib/tsunami/coast/shores';
import { relativeTime } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { useSetting, useSettings } from '@stores/settings';
import { colors, space } from '@theme/tokens';

/** Nobody should count on a tsunami alert for a coast that neither center writes for. */
const withCoastNote = (detail: string, place: NamedPoint | undefined) =>
  place && serviceAt(place) === 'unserved' ? `${detail}\n${NOT_SERVED}` : detail;

interface RemovableProps {
  label: string;
  onRemove: () => void;
  /** Another button, before the one that removes. */
  action?: ReactNode;
  children: ReactNode;
}

function Removable({ label, onRemove, action, children }: RemovableProps) {
  const { cramped } = useTightFit();
  return (
    <View style={styles.removable}>
      <View style={styles.words}>{children}</View>
      <View style={!cramped && styles.sideBySide}>
        {action}
        <IconButton icon="close" label={label} color={colors.muted} onPress={onRemove} />
      </View>
    </View>
  );
}

function HereRow() {
  const navigation = useNavigation();
  const { manualLocation, lastPosition } = useSettings();
  const now = useNow();
  const seen = lastPosition && `Near ${lastPosition.name} · seen ${relativeTime(lastPosition.seenMs, now)}`;
  const row = (
    <LinkRow
      icon="my-location"
      title="Where I am"
      detail={withCoastNote(
        manualLocation ? `${manualLocation.name} · chosen by you` : (seen ?? 'Not set'),
        manualLocation ?? lastPosition,
      )}
      trailingIcon={manualLocation ? null : undefined}
      onPress={() => navigation.navigate('PlacePicker', { purpose: 'here' })}
    />
  );
  if (!manualLocation) return row;
  return (
    <Removable label={`Clear ${manualLocation.name}`} onRemove={() => clearTypedPlace(manualLocation)}>
      {row}
    </Removable>
  );
}

function SavedRow({ place }: { place: NamedPoint }) {
  const navigation = useNavigation();
  const rename = () => navigation.navigate('RenamePlace', { place });
  return (
    <Removable
      label={`Remove ${place.name}`}
      onRemove={() => removePlace(place)}
      action={<IconButton icon="edit" label={`Rename ${place.name}`} color={colors.muted} onPress={rename} />}
    >
      <InfoRow icon="place" title={place.name} detail={withCoastNote(whereabouts(place), place)} />
    </Removable>
  );
}

export function PlaceRows() {
  const navigation = useNavigation();
  const savedPlaces = useSetting('savedPlaces');
  return (
    <RowGroup>
      <HereRow />
      {savedPlaces.map((place) => (
        <SavedRow key={savedPlaceId(place)} place={place} />
      ))}
      {savedPlaces.length < SAVED_PLACE_LIMIT ? (
        <LinkRow
          icon="add"
          iconColor={colors.accentText}
          title="Add a place"
          titleColor={colors.accentText}
          trailingIcon={null}
          onPress={() => navigation.navigate('PlacePicker', { purpose: 'saved' })}
        />
      ) : (
        <InfoRow
          icon="info-outline"
          title={`All ${SAVED_PLACE_LIMIT} places are in use`}
          detail="Remove one to add another."
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  removable: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  sideBySide: { flexDirection: 'row' },
  words: { flex: 1 },
});
