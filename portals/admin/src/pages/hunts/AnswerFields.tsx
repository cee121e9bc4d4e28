import AddIcon from '@mui/icons-material/AddRounded';
import CloseIcon from '@mui/icons-material/CloseRounded';
import { Button, FormHelperText, IconButton, Radio, Stack, Typography } from '@mui/material';
import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from '@rambla/core';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import type { HuntValues } from './huntEditor';

export function AnswerFields({ stepIndex }: Readonly<{ stepIndex: number }>): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<HuntValues>();
  const choicesName = `steps.${stepIndex}.choices` as const;
  const choices = useWatch({ control, name: choicesName });
  const { field, fieldState } = useController({ control, name: `steps.${stepIndex}.correctIndex` });
  const correctIndex = field.value;

  function removeChoice(index: number): void {
    setValue(choicesName, choices.toSpliced(index, 1), { shouldDirty: true });
    clearErrors(choicesName);
    if (correctIndex === index) field.onChange(null);
    else if (correctIndex !== null && correctIndex > index) field.onChange(correctIndex - 1);
  }

  return (
    <Stack component="fieldset" sx={{ gap: 1, minWidth: 0, m: 0, p: 0, border: 0 }}>
      <Typography component="legend" variant="subtitle2" sx={{ p: 0, mb: 0.75 }}>
        Answers: mark the correct one
      </Typography>
      {choices.map((_, index) => (
        <Stack
          key={`${choices.length}-${index}`}
          direction="row"
          sx={{ alignItems: 'flex-start', gap: 0.5 }}
        >
          <Radio
            color="success"
            name={field.name}
            checked={index === correctIndex}
            onChange={() => field.onChange(index)}
            slotProps={{ input: { 'aria-label': `Answer ${index + 1} is correct` } }}
            sx={{ ml: -1 }}
          />
          <FormTextField
            control={control}
            name={`${choicesName}.${index}`}
            label=""
            slotProps={{ htmlInput: { 'aria-label': `Answer ${index + 1}` } }}
          />
          {choices.length > MIN_CHOICE_COUNT && (
            <IconButton
              aria-label={`Remove answer ${index + 1}`}
              onClick={() => removeChoice(index)}
            >
              <CloseIcon fontSize="small" />
            </IconButton>
          )}
        </Stack>
      ))}
      {fieldState.error && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
      {choices.length < MAX_CHOICE_COUNT && (
        <Button
          size="small"
          startIcon={<AddIcon />}
          onClick={() => setValue(choicesName, [...choices, ''], { shouldDirty: true })}
          sx={{ alignSelf: 'flex-start' }}
        >
          Add answer
        </Button>
      )}
    </Stack>
  );
}
