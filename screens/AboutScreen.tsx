import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { openLink } from '@components/ui/openLink';
import { RowGroup } from '@components/ui/RowGroup';
import { LinkRow } from '@components/ui/Rows';
import { SectionLabel } from '@components/ui/SectionLabel';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { colors, radius, space } from '@theme/tokens';
import { CREDITS } from './about/credits';
import { EraseRow } from './about/EraseRow';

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
          follow.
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
