import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { EmptyState } from '@components/ui/EmptyState';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { SearchField } from '@components/ui/SearchField';
import { useTightFit } from '@hooks/useTightFit';
import { coordinatesLabel, readCoordinates } from '@lib/geo/coordinates';
import type { LatLon } from '@lib/geo/distance';
import { preloadGazetteer } from '@lib/geo/gazetteer';
import { whereabouts, type NamedPoint } from '@lib/geo/place';
import { searchPlaces } from '@lib/geo/placeSearch';
import { counted, dotted } from '@lib/util/text';
import { colors } from '@theme/tokens';

interface Props {
  onPick: (place: NamedPoint) => void;
  onOpenMap: (start?: LatLon) => void;
  autoFocus?: boolean;
  /** Shown under the field until something is typed. */
  children?: ReactNode;
}

interface ResultsProps extends Pick<Props, 'onPick'> {
  places: NamedPoint[];
  areCoordinates: boolean;
}

/** A screenful, as every row is redrawn with every letter. */
const FIRST_PLACES = 10;

/** Kept apart, so that a letter shows in the field before the rows are redrawn. */
const Results = memo(function Results({ places, areCoordinates, onPick }: ResultsProps) {
  const [unfolded, setUnfolded] = useState<NamedPoint[]>();
  const shown = unfolded === places ? places : places.slice(0, FIRST_PLACES);

  function detailOf(place: NamedPoint) {
    const hasTwin = places.some(
      (other) => other !== place && other.name === place.name && other.region === place.region,
    );
    const position = coordinatesLabel(place);
    return dotted(whereabouts(place), (areCoordinates || hasTwin) && position !== place.name && position);
  }
  return (
    <RowGroup>
      {shown.map((place, position) => (
        <LinkRow
          key={position}
          icon="place"
          title={place.name}
          detail={detailOf(place)}
          trailingIcon={null}
          onPress={() => onPick(place)}
        />
      ))}
      {places.length > shown.length && (
        <LinkRow
          icon="more-horiz"
          title={counted(places.length - shown.length, 'more place')}
          trailingIcon="expand-more"
          onPress={() => setUnfolded(places)}
        />
      )}
    </RowGroup>
  );
});

export function PlaceSearch({ onPick, onOpenMap, autoFocus, children }: Props) {
  const [text, setText] = useState('');
  const [isReady, setReady] = useState(false);
  const typed = useDeferredValue(text.trim());
  const found = useMemo(() => (isReady && typed ? searchPlaces(typed) : undefined), [isReady, typed]);
  const [first, second] = found?.places ?? [];
  const prepare = () => void preloadGazetteer().then(() => setReady(true));

  function results() {
    if (!typed) return children;
    if (!found) return <ActivityIndicator color={colors.muted} aria-label="Searching" />;
    if (first) return <Results places={found.places} areCoordinates={!!readCoordinates(typed)} onPick={onPick} />;
    const advice = found.problem ?? 'Check the spelling, try a town nearby, or choose the spot on the map.';
    return <EmptyState icon="location-off" title="No region found" advice={advice} />;
  }

  // The map comes first, where no long list hides it, unless the keyboard would then leave no room for the results.
  const mapLeads = !useTightFit().short || !first;
  const mapRow = (
    <RowGroup>
      <LinkRow
        icon="map"
        iconColor={colors.accentText}
        title="Choose on the map"
        titleColor={colors.accentText}
        onPress={() => {
          Keyboard.dismiss();
          onOpenMap(first);
        }}
      />
    </RowGroup>
  );

  return (
    <>
      <SearchField
        label="Search for a town or city"
        value={text}
        autoFocus={autoFocus}
        onFocus={prepare}
        onChange={(next) => {
          setText(next);
          prepare();
        }}
        onSubmit={() => first && !second && onPick(first)}
      />
      {mapLeads && mapRow}
      {results()}
      {!mapLeads && mapRow}
    </>
  );
}
