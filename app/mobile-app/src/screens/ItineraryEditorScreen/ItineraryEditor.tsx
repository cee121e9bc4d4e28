import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Itinerary } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { Button, ConfirmDialog, IconButton, Screen } from '@/components/ui';
import { ItineraryForm } from '@/forms/itinerary/itinerary.form';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useItineraryPlan } from '@/hooks/useItineraryPlan';
import { useToast } from '@/hooks/useToast';
import { formatShareText } from '@/i18n/formatItinerary';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { venueStrings } from '@/i18n/venue.strings';
import { DeleteItineraryButton } from './DeleteItineraryButton';
import { useItineraryActions } from './useItineraryActions';
import { useItineraryForm } from './useItineraryForm';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const strings = itineraryStrings.editor;

interface ItineraryEditorProps {
  storedItinerary: Itinerary | undefined;
  firstVenueId: string | undefined;
  onBack: () => void;
  onVenuePress: (venueId: string) => void;
  onViewMap: (name: string, venueIds: string[]) => void;
}

export function ItineraryEditor({
  storedItinerary,
  firstVenueId,
  onBack,
  onVenuePress,
  onViewMap,
}: Readonly<ItineraryEditorProps>): ReactElement {
  const { sharing } = useServices();
  const isCompact = useIsCompactLayout();
  const showToast = useToast();
  const { form, openedVersion } = useItineraryForm(storedItinerary, firstVenueId);
  const { control, formState, getValues, handleSubmit } = form;
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const { saveItinerary, deleteItinerary } = useItineraryActions(openedVersion, guard.leaveScreen);
  const venueIds = useWatch({ control, name: 'venueIds' });
  const plan = useItineraryPlan(venueIds);
  const hasStops = plan.stops.length > 0;

  function shareItinerary(): void {
    sharing
      .shareText(formatShareText(getValues('name'), getValues('date'), plan))
      .catch(() => showToast({ message: venueStrings.shareFailed }));
  }

  const mapProps = { icon: 'map', onPress: () => onViewMap(getValues('name'), venueIds) } as const;
  const mapButton = isCompact ? (
    <IconButton
      {...mapProps}
      accessibilityLabel={strings.viewOnMap}
      color="accent"
      fill="accentTonal"
      size={sizes.control}
    />
  ) : (
    <Button {...mapProps} label={strings.viewOnMap} variant="soft" style={styles.action} />
  );

  return (
    <Screen
      title={openedVersion ? strings.editTitle : itineraryStrings.create}
      onBack={onBack}
      testID="itinerary-editor"
      headerActions={
        hasStops && (
          <IconButton icon="share" accessibilityLabel={strings.share} onPress={shareItinerary} />
        )
      }
      footer={
        <>
          {hasStops && mapButton}
          <Button
            label={strings.save}
            isBusy={formState.isSubmitting}
            style={styles.action}
            onPress={handleSubmit(saveItinerary)}
          />
        </>
      }
    >
      <ItineraryForm control={control} plan={plan} onVenuePress={onVenuePress}>
        {openedVersion && (
          <DeleteItineraryButton name={openedVersion.name} onDelete={deleteItinerary} />
        )}
      </ItineraryForm>
      <ConfirmDialog
        isDestructive
        isOpen={guard.isConfirming}
        title={strings.discardTitle}
        message={strings.discardMessage}
        confirmLabel={strings.discardConfirm}
        cancelLabel={strings.keepEditing}
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
