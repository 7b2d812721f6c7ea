import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { reportsAbout, type FoundPlace } from '@lib/catalog/search';
import { counted, dotted } from '@lib/util/text';
import { calendarDay } from '@lib/util/time';
import { currentTime } from '@stores/clock';
import { useHazards } from '@stores/hazards';

/** More at first would push the events off the screen. */
const FIRST_REPORTS = 2;
const MORE_REPORTS = 20;

/** Opens a place's results: what they add up to, and its relief reports. */
export const PlaceSummary = memo(function PlaceSummary({
  place,
  hasEvents,
}: {
  place: FoundPlace;
  hasEvents: boolean;
}) {
  const navigation = useNavigation();
  const news = useHazards((hazards) => hazards.news);
  const reports = useMemo(() => reportsAbout(place, news), [place, news]);
  const [shown, setShown] = useState(FIRST_REPORTS);
  if (!hasEvents && reports.length === 0) return null;
  return (
    <RowGroup>
      <InfoRow icon="place" title={place.summary} />
      {reports.slice(0, shown).map(({ id, title, source, publishedAt }) => (
        <LinkRow
          key={id}
          icon="article"
          title={title}
          detail={dotted('Relief report', source, calendarDay(Date.parse(publishedAt), currentTime()))}
          onPress={() => navigation.navigate('Reader', { id })}
        />
      ))}
      {reports.length > shown && (
        <LinkRow
          icon="more-horiz"
          title={counted(reports.length - shown, 'more report')}
          trailingIcon="expand-more"
          onPress={() => setShown(shown + MORE_REPORTS)}
        />
      )}
    </RowGroup>
  );
});
