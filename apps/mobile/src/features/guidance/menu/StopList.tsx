import type { NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button.tsx';
import { ConnectivityNotice } from '../../../components/ui/ConnectivityNotice.tsx';
import { DividedRows } from '../../../components/ui/DividedRows.tsx';
import { ListItem } from '../../../components/ui/ListItem.tsx';
import { useIsOnline } from '../../../hooks/app/useIsOnline.ts';
import { useStopRemoval } from '../../../hooks/driving/useStopMutations.ts';

export function StopList({ stops }: { stops: NamedTarget[] }) {
  const { t } = useTranslation();
  const removal = useStopRemoval();
  // Skipping needs a new route. Offline, guidance drops a stop once the car is on the route beyond it.
  const canSkip = useIsOnline();

  return (
    <>
      <ConnectivityNotice message={t('guidance.menu.skipOffline')} />
      <DividedRows>
        {stops.map(({ name }, index) => (
          <ListItem
            key={index}
            icon="location-outline"
            title={name}
            subtitle={
              index === 0
                ? t('guidance.menu.nextStop')
                : t('guidance.menu.stopNumber', { number: index + 1 })
            }
            action={
              canSkip && (
                <Button
                  label={t('guidance.menu.skip')}
                  accessibilityLabel={t('guidance.menu.skipStop', { name })}
                  variant="text"
                  isDisabled={removal.isPending}
                  isLoading={removal.isPending && removal.variables === index}
                  onPress={() => removal.mutate(index)}
                />
              )
            }
          />
        ))}
      </DividedRows>
    </>
  );
}
