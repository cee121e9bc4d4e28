import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Itinerary } from '@rambla/core';
import { Button, ConfirmDialog, IconButton, Screen } from '@/components/ui';
import { ItineraryForm } from '@/forms/itinerary/itinerary.form';
import { useServices } from '@/hooks/useAppContext';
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
  onViewMap: (name: string, venueIds: string[]) => void;
}

export function ItineraryEditor({
  storedItinerary,
  firstVenueId,
  onBack,
  onViewMap,
}: Readonly<ItineraryEditorProps>): ReactElement {
  const { sharing } = useServices();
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
          {hasStops && (
            <Button
              label={strings.viewOnMap}
              icon="map"
              variant="soft"
              style={styles.mapAction}
              onPress={() => onViewMap(getValues('name'), venueIds)}
            />
          )}
          <Button
            label={strings.save}
            isBusy={formState.isSubmitting}
            style={styles.saveAction}
            onPress={handleSubmit(saveItinerary)}
          />
        </>
      }
    >
      <ItineraryForm control={control} plan={plan}>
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

const styles = StyleSheet.create({
  mapAction: { flexGrow: 1, flexShrink: 1 },
  saveAction: { flexGrow: 1 },
});
