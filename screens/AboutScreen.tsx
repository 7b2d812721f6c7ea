import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { openLink } from '@components/ui/openLink';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { SectionLabel, Text } from '@components/ui/Text';
import { SOURCES } from '@lib/model/sources';
import { colors, radius, space } from '@theme/tokens';
import { EraseRow } from './about/EraseRow';

const CREDITS: readonly (readonly [subject: string, credit: string, url: string])[] = [
  ...Object.values(SOURCES).map(({ gives, name, credit = name, site }) => [gives, credit, site] as const),
  ['Weather', 'Open-Meteo.com, CC BY 4.0', 'https://open-meteo.com/'],
  ['Imagery', 'NASA Earth Observatory, Blue Marble Next Generation', 'https://earthobservatory.nasa.gov/'],
  ['Places', 'GeoNames, CC BY 4.0, filtered', 'https://www.geonames.org/'],
  ['Country names', 'Unicode CLDR', 'https://cldr.unicode.org/'],
  ['Time zones', '© OpenStreetMap contributors, ODbL', 'https://www.openstreetmap.org/copyright'],
  ['Coastlines', 'Natural Earth', 'https://www.naturalearthdata.com/'],
  ['Counties', 'US Census Bureau', 'https://www.census.gov/'],
  ['Borders', '© country-coder contributors', 'https://github.com/rapideditor/country-coder'],
];

export function AboutScreen() {
  const navigation = useNavigation();
  return (
    <StackPage title="About">
      <View style={styles.brand}>
        <Image source={require('@assets/brand/icon.png')} accessibilityLabel="Terrawake’s icon" style={styles.icon} />
        <View accessible>
          <Text variant="title">Terrawake</Text>
          <Text variant="meta">Version {Constants.expoConfig?.version}</Text>
        </View>
      </View>
      <Text variant="meta">Terrawake gathers public hazard reports. It is not an official warning service.</Text>
      <Card title="What leaves this device">
        <Text>
          Requests to the sources below, which see your internet address and, now and then, the id of an event that you
          open or follow. Shaking maps and storm forecasts are downloaded for the whole world, and matched to your
          places here.
        </Text>
        <Text>
          The position of an event that you open, for its weather. On a phone, the map provider also sees which part of
          the map you view.
        </Text>
        <Text>Your position, places and watchlist stay here. There is no account, advertising or tracking.</Text>
      </Card>
      <SectionLabel>Data and imagery</SectionLabel>
      <RowGroup>
        {CREDITS.map(([title, detail, url]) => (
          <LinkRow key={title} title={title} detail={detail} trailingIcon="open-in-new" onPress={() => openLink(url)} />
        ))}
      </RowGroup>
      <RowGroup>
        <LinkRow icon="description" title="Licences" onPress={() => navigation.navigate('Licences')} />
        <EraseRow />
      </RowGroup>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg, marginTop: space.sm },
  icon: { width: 64, height: 64, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
});
