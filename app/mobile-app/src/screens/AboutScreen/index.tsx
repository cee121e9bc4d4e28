import type { ReactElement } from 'react';
import Constants from 'expo-constants';
import {
  Card,
  Icon,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionHeading,
  Text,
  Wordmark,
} from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { aboutStrings as strings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import type { RootScreenProps } from '@/navigation/routes.types';

const CREDITS = [
  { ...strings.openStreetMap, icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { ...strings.fluentEmoji, icon: 'palette', url: 'https://github.com/microsoft/fluentui-emoji' },
  { ...strings.quicksand, icon: 'text-fields', url: 'https://fonts.google.com/specimen/Quicksand' },
  { ...strings.materialIcons, icon: 'interests', url: 'https://fonts.google.com/icons' },
] as const;

const externalLinkIcon = <Icon name="open-in-new" size={18} color="muted" />;

export function AboutScreen({ navigation }: Readonly<RootScreenProps<'About'>>): ReactElement {
  const { apiBaseUrl } = useServices();
  const openUrl = useOpenUrl();
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={strings.title} onBack={navigation.goBack} testID="about-screen">
      <ScreenScrollView>
        <Card alignItems="center" gap="$sm" paddingVertical="$xl">
          <Wordmark />
          <Text weight="medium" align="center">
            {commonStrings.tagline}
          </Text>
          {version ? (
            <Text variant="meta" color="muted">
              {strings.getVersion(version)}
            </Text>
          ) : null}
        </Card>
        <SectionHeading title={strings.privacy} />
        <RowGroup>
          <ListRow
            icon="near-me"
            title={strings.positionTitle}
            subtitle={strings.positionMessage}
          />
          <ListRow
            icon="privacy-tip"
            title={strings.privacyPolicy}
            trailing={externalLinkIcon}
            onPress={() => openUrl(`${apiBaseUrl.replace(/\/$/, '')}/privacy`)}
          />
        </RowGroup>
        <SectionHeading title={strings.credits} />
        <RowGroup>
          {CREDITS.map(({ url, ...rowProps }) => (
            <ListRow
              key={url}
              trailing={externalLinkIcon}
              onPress={() => openUrl(url)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
