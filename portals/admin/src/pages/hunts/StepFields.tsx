import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { AnswerFields } from './AnswerFields';
import type { HuntValues } from './huntEditor';

export function StepFields({ index }: Readonly<{ index: number }>): ReactElement {
  const { control } = useFormContext<HuntValues>();
  return (
    <>
      <FormTextField
        control={control}
        name={`steps.${index}.clue`}
        label="Clue"
        placeholder="Describe the place without naming it"
        multiline
        minRows={2}
      />
      <FormTextField
        control={control}
        name={`steps.${index}.hint`}
        label="Hint"
        placeholder="For players who are stuck"
        multiline
      />
      <FormTextField
        control={control}
        name={`steps.${index}.question`}
        label="Question"
        placeholder="Something they can see once they arrive"
        multiline
      />
      <AnswerFields stepIndex={index} />
    </>
  );
}
