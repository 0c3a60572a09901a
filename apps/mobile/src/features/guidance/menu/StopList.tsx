import type { NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button.tsx';
import { DividedRows } from '../../../components/ui/DividedRows.tsx';
import { ListItem } from '../../../components/ui/ListItem.tsx';
import { useStopMutations } from '../../../hooks/driving/useStopMutations.ts';

export function StopList({ stops }: { stops: NamedTarget[] }) {
  const { t } = useTranslation();
  const { removal } = useStopMutations();

  return (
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
            <Button
              label={t('guidance.menu.skip')}
              accessibilityLabel={t('guidance.menu.skipStop', { name })}
              variant="text"
              size="driving"
              isDisabled={removal.isPending}
              isLoading={removal.isPending && removal.variables === index}
              onPress={() => removal.mutate(index)}
            />
          }
        />
      ))}
    </DividedRows>
  );
}
