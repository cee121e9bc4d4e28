import type { ReactElement } from 'react';
import { formatDistance } from '@rambla/core';
import { describeLocation } from '@/components/location/describeLocation';
import { LocationExplanation } from '@/components/location/LocationExplanation';
import {
  Badge,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionHeading,
  YStack,
} from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLocation } from '@/hooks/useLocation';
import { preventBreaksInDetails } from '@/i18n/lineBreaks';
import { locationStrings } from '@/i18n/location.strings';
import type { RootScreenProps } from '@/navigation/routes.types';

const strings = locationStrings.settings;

interface AccessRowProps {
  title: string;
  isOn: boolean;
  value?: string;
}

function AccessRow({
  title,
  isOn,
  value = isOn ? strings.on : strings.off,
}: Readonly<AccessRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  if (isCompact) return <ListRow title={title} subtitle={value} />;

  const badge = (
    <Badge label={value} tone={isOn ? 'accent' : 'unknown'} icon={isOn ? 'check' : undefined} />
  );
  return <ListRow title={title} trailing={<YStack>{badge}</YStack>} />;
}

export function LocationSettingsScreen({
  navigation,
}: Readonly<RootScreenProps<'LocationSettings'>>): ReactElement {
  const cityName = useServices().city.name;
  const location = useLocation();
  const { access, fix, status } = location;
  const { title } = locationStrings.purposes.distances;
  const problem = describeLocation(location, { title, benefit: strings.benefit, cityName });
  const accuracy = fix?.accuracyMeters ? formatDistance(fix.accuracyMeters) : undefined;
  const settingsAction = {
    label: locationStrings.openSettings,
    variant: 'soft',
    onPress: location.openSettings,
  } as const;

  return (
    <Screen title={strings.title} onBack={navigation.goBack} testID="location-settings-screen">
      <ScreenScrollView>
        {problem && <LocationExplanation action={settingsAction} {...problem} />}
        {status === 'ready' && (
          <LocationExplanation
            icon="my-location"
            title={strings.readyTitle}
            message={preventBreaksInDetails(strings.getReadyMessage(accuracy))}
            action={settingsAction}
          />
        )}
        {access && (
          <RowGroup>
            <AccessRow title={strings.services} isOn={access.isServiceEnabled} />
            <AccessRow
              title={strings.permission}
              isOn={access.permission === 'granted'}
              value={strings.permissionValues[access.permission]}
            />
            {access.permission === 'granted' && (
              <AccessRow title={strings.precise} isOn={access.isPrecise} />
            )}
          </RowGroup>
        )}
        <SectionHeading title={strings.privacyHeading} />
        <RowGroup>
          <ListRow icon="lock" title={strings.deviceTitle} subtitle={strings.deviceMessage} />
          <ListRow
            icon="visibility"
            title={strings.foregroundTitle}
            subtitle={strings.foregroundMessage}
          />
          <ListRow icon="tune" title={strings.optionalTitle} subtitle={strings.optionalMessage} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
