import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { openLink } from '@components/ui/openLink';
import { StackPage } from '@components/ui/StackPage';
import type { StackRoutes } from '@hooks/routes';
import { Article } from './reader/Article';
import { useReaderState } from './reader/useReaderState';

const TITLES = { report: 'Report', alert: 'Alert', tsunami: 'Bulletin' };

export function ReaderScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Reader'>) {
  const found = useReaderState(route.params.id);
  if (!found) {
    return (
      <StackPage title="News">
        <EmptyState
          icon="newspaper"
          title="This item is no longer on the device"
          advice="Go back to News for the latest."
        />
      </StackPage>
    );
  }
  const { item } = found;
  return (
    <StackPage
      key={item.id}
      title={TITLES[item.kind]}
      footer={<Button title="Open the original" icon="open-in-new" onPress={() => openLink(item.url)} />}
    >
      <Article {...found} onOpen={(id) => navigation.setParams({ id })} />
    </StackPage>
  );
}
