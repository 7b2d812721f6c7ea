import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@components/ui/EmptyState';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { SearchField } from '@components/ui/SearchField';
import { whereabouts, type NamedPoint } from '@lib/geo/place';
import { loadTownIndex, searchTowns, type TownIndex } from '@lib/geo/placeSearch';
import type { Town } from '@lib/geo/towns';
import { colors } from '@theme/tokens';

interface Props {
  onPick: (place: NamedPoint) => void;
  autoFocus?: boolean;
  /** Shown under the field until something is typed. */
  children?: ReactNode;
}

/** Kept apart, so that a letter shows in the field before the rows are redrawn. */
const TownRows = memo(function TownRows({ towns, onPick }: { towns: Town[]; onPick: (town: Town) => void }) {
  return (
    <RowGroup>
      {towns.map((town, position) => (
        <LinkRow
          key={position}
          icon="place"
          title={town.name}
          detail={whereabouts(town)}
          trailingIcon={null}
          onPress={() => onPick(town)}
        />
      ))}
    </RowGroup>
  );
});

export function PlaceSearch({ onPick, autoFocus, children }: Props) {
  const [text, setText] = useState('');
  const [index, setIndex] = useState<TownIndex>();
  const typed = useDeferredValue(text.trim());
  const towns = useMemo(() => index && searchTowns(index, typed), [index, typed]);
  const prepare = () => void loadTownIndex().then(setIndex);

  const pick = useCallback(
    ({ name, lat, lon, region, countryCode }: Town) => onPick({ name, lat, lon, region, countryCode }),
    [onPick],
  );

  function results() {
    if (!typed) return children;
    if (!towns) return <ActivityIndicator color={colors.muted} aria-label="Searching" />;
    if (towns.length === 0)
      return (
        <EmptyState
          icon="location-off"
          title="No region found"
          advice="Check the spelling, or try a larger town nearby."
        />
      );
    return <TownRows towns={towns} onPick={pick} />;
  }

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
        onSubmit={() => towns?.length === 1 && pick(towns[0]!)}
      />
      {results()}
    </>
  );
}
