import { InputAdornment } from '@mui/material';
import { isWithinBounds, type Coordinates } from '@rambla/core';
import type { ClipboardEvent, ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCity } from '../../../api/city';
import { FieldRow } from '../../../components/FieldRow';
import { FormTextField } from '../../../components/FormTextField';
import { Section } from '../../../components/Section';
import { CityMap } from '../../../map/CityMap';
import { roundCoordinates } from '../../../map/latLng';
import { MapPin } from '../../../map/MapPin';
import { toRem } from '../../../theme/units';
import { DistrictField, StreetField } from './AddressFields';
import { parseCoordinatePair, parsePosition, type VenueValues } from './venueEditor';

export function LocationSection(): ReactElement {
  const { control, setValue, trigger } = useFormContext<VenueValues>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const typedPosition = parsePosition({ lat, lng });
  const pin = isWithinBounds(typedPosition, useCity().bounds) ? typedPosition : undefined;

  function movePin(position: Coordinates): void {
    setValue('lat', String(position.lat), { shouldDirty: true });
    setValue('lng', String(position.lng), { shouldDirty: true });
    void trigger(['lat', 'lng']);
  }

  function handlePaste(event: ClipboardEvent): void {
    const position = parseCoordinatePair(event.clipboardData.getData('text'));
    if (!position) return;
    event.preventDefault();
    movePin(roundCoordinates(position));
  }

  return (
    <Section title="Location">
      <CityMap
        label="Map of the venue"
        hint={pin ? 'Click or drag to move the pin' : 'Click the entrance to place the pin'}
        height={`min(${toRem(280)}, 50dvh)`}
        initialPoints={pin ? [pin] : []}
        focusPoint={pin}
        onPick={movePin}
      >
        {pin && <MapPin position={pin} onMove={movePin} />}
      </CityMap>
      <FieldRow template="2fr 1fr">
        <StreetField />
        <FormTextField control={control} name="buildingNumber" label="Number (optional)" />
        <DistrictField />
        <FormTextField control={control} name="postcode" label="Postcode (optional)" />
      </FieldRow>
      <FieldRow>
        <FormTextField control={control} name="lat" label="Latitude" onPaste={handlePaste} />
        <FormTextField
          control={control}
          name="lng"
          label="Longitude"
          onPaste={handlePaste}
          onBlur={() => trigger('lat')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="threeWordAddress"
        label="Three-word address (optional)"
        placeholder="word.word.word"
        helperText="The words for the pin’s square. Directions lead to the pin."
        slotProps={{
          input: { startAdornment: <InputAdornment position="start">///</InputAdornment> },
        }}
      />
    </Section>
  );
}
