import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Segmented } from '@components/ui/Segmented';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { SORT_ORDERS, type SortOrder } from '@lib/catalog/sorting';
import { placesOf } from '@lib/geo/place';
import { capitalised } from '@lib/util/text';
import { sortBy } from '@stores/explore';
import { currentSettings } from '@stores/settings';
import { colors, ROW_GAP, space } from '@theme/tokens';

const SEGMENTS = SORT_ORDERS.map((value) => ({ value, text: capitalised(value) }));

/** Names the list, and opens in place to offer its orders. */
export const ListHeading = memo(function ListHeading({ title, order }: { title: string; order: SortOrder }) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  function choose(next: SortOrder) {
    setOpen(false);
    sortBy(next);
    if (next === 'nearest' && placesOf(currentSettings()).length === 0)
      navigation.navigate('PlacePicker', { purpose: 'here' });
  }
  return (
    <>
      <View style={styles.row}>
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
        <Tappable
          label={`Sorted by ${order}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.button}
        >
          <Text variant="control" color={colors.accentText}>
            {capitalised(order)}
          </Text>
          <Icon name={open ? 'expand-less' : 'expand-more'} color={colors.accentText} />
        </Tappable>
      </View>
      {open && <Segmented label="Sort by" segments={SEGMENTS} value={order} onChange={choose} />}
    </>
  );
});

const styles = StyleSheet.create({
  // The touch target takes up the gaps above and below.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: -space.sm, marginBottom: -ROW_GAP },
  title: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
