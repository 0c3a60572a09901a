import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/ui/Icon.tsx';
import { ListItem } from '../components/ui/ListItem.tsx';
import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { Section } from '../components/ui/Section.tsx';
import { Surface } from '../components/ui/Surface.tsx';
import { Typography } from '../components/ui/Typography.tsx';
import { useDependencies } from '../hooks/app/useRuntime.ts';
import { useToast } from '../hooks/app/useToast.ts';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion, systemLinks } = useDependencies();
  const showToast = useToast();

  const renderCredit = (icon: IconName, title: string, subtitle: string, url: string) => (
    <ListItem
      icon={icon}
      title={title}
      subtitle={subtitle}
      accessory={<Icon name="open-outline" color="supportingText" />}
      onPress={() => void systemLinks.openUrl(url).catch(() => showToast(url))}
    />
  );

  return (
    <ScreenLayout isScrollable header={<NavigationHeader title={t('menu.about.title')} />}>
      <Surface hasDividers>
        <ListItem
          icon="navigate"
          title="Virage"
          subtitle={t('menu.about.version', { version: appVersion })}
        />
      </Surface>
      <Typography variant="detail" color="supportingText">
        {t('menu.about.coverage')}
      </Typography>
      <Section title={t('menu.about.credits')}>
        {renderCredit(
          'earth-outline',
          t('menu.about.openStreetMap'),
          t('menu.about.mapData'),
          'https://www.openstreetmap.org/copyright',
        )}
        {renderCredit(
          'map-outline',
          'Google Maps',
          t('menu.about.mapView'),
          'https://www.google.com/help/terms_maps/',
        )}
        {renderCredit(
          'git-branch-outline',
          'Valhalla',
          t('menu.about.routing'),
          'https://github.com/valhalla/valhalla',
        )}
        {renderCredit('text-outline', 'Inter', t('menu.about.typeface'), 'https://rsms.me/inter/')}
        {renderCredit(
          'shapes-outline',
          'Ionicons',
          t('menu.about.icons'),
          'https://ionic.io/ionicons',
        )}
      </Section>
    </ScreenLayout>
  );
}
