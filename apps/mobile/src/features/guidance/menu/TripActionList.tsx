import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui/Badge.tsx';
import { DividedRows } from '../../../components/ui/DividedRows.tsx';
import { ListItem } from '../../../components/ui/ListItem.tsx';
import { useCorridorChannel } from '../../../hooks/chat/useCorridorChannel.ts';
import { useShareEta } from '../../../hooks/driving/useShareEta.ts';

interface TripActionListProps {
  canAddStop: boolean;
  /** Called before each action runs. */
  onAction: () => void;
}

export function TripActionList({ canAddStop, onAction }: TripActionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareEta = useShareEta();
  const channel = useCorridorChannel();

  const createPressHandler = (action: () => void) => () => {
    onAction();
    action();
  };

  return (
    <DividedRows>
      <ListItem
        hasChevron
        icon="chatbubbles-outline"
        title={t('guidance.menu.chat')}
        subtitle={channel.name}
        trailing={
          channel.unreadCount > 0 && <Badge label={String(channel.unreadCount)} tone="accent" />
        }
        onPress={createPressHandler(channel.openChannel)}
      />
      <ListItem
        icon="share-outline"
        title={t('guidance.menu.shareEta')}
        onPress={createPressHandler(shareEta)}
      />
      {canAddStop && (
        <ListItem
          hasChevron
          icon="add"
          title={t('guidance.menu.addStop')}
          onPress={createPressHandler(() =>
            navigation.navigate('Search', { purpose: 'guidanceStop' }),
          )}
        />
      )}
      <ListItem
        hasChevron
        icon="flag-outline"
        title={t('guidance.menu.changeDestination')}
        onPress={createPressHandler(() =>
          navigation.navigate('Search', { purpose: 'guidanceDestination' }),
        )}
      />
    </DividedRows>
  );
}
