import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, RowGroup, SectionHeading } from '@/components/ui';
import { useExportData } from '@/hooks/useExportData';
import { meStrings as strings } from '@/i18n/account.strings';
import { useColors } from '@/theme';

interface SettingsRowsProps {
  onOpen: (screen: 'LocationSettings' | 'About' | 'DeleteData') => void;
}

export function SettingsRows({ onOpen }: Readonly<SettingsRowsProps>): ReactElement {
  const colors = useColors();
  const { isExporting, shareExport } = useExportData();
  return (
    <>
      <SectionHeading title={strings.settings} />
      <RowGroup>
        <ListRow
          icon="near-me"
          title={strings.location}
          onPress={() => onOpen('LocationSettings')}
        />
        <ListRow icon="info-outline" title={strings.about} onPress={() => onOpen('About')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="file-download"
          title={strings.exportData}
          subtitle={strings.exportHint}
          trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
          onPress={shareExport}
        />
        <ListRow
          icon="delete-outline"
          tone="closed"
          title={strings.deleteData}
          onPress={() => onOpen('DeleteData')}
        />
      </RowGroup>
    </>
  );
}
