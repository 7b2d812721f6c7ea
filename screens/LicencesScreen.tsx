import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { nameList } from '@lib/util/text';
import { space } from '@theme/tokens';

interface Licence {
  packages: string[];
  name: string;
  text: string;
}

export function LicencesScreen() {
  const licences: Licence[] = require('@assets/licences.json');
  const [open, setOpen] = useState<Licence>();
  return (
    <StackPage title="Licences">
      <RowGroup>
        {licences.map((licence) => (
          <View key={licence.packages[0]}>
            <LinkRow
              title={nameList(licence.packages, licence === open ? Infinity : 1)}
              detail={licence.name}
              trailingIcon={licence === open ? 'expand-less' : 'expand-more'}
              onPress={() => setOpen(licence === open ? undefined : licence)}
            />
            {licence === open && (
              <Text variant="caption" selectable style={styles.text}>
                {licence.text}
              </Text>
            )}
          </View>
        ))}
      </RowGroup>
    </StackPage>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: space.md } });
