import { matchesSearch } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { FormTextField } from '../form';
import { Chip, Deferred, Row, Stack } from '../ui';

interface SuggestingFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  optional?: boolean;
  /** Likeliest first. */
  suggestions: string[];
}

const MOST_SHOWN = 8;
const INITIAL_CHIP_COUNT = 5;

/** A text field with earlier answers a tap away, narrowed by what is typed. */
export function SuggestingField<Values extends FieldValues, Output>({
  suggestions,
  ...input
}: SuggestingFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: input.control, name: input.name });
  const typed = String(field.value);
  const matching = suggestions.includes(typed)
    ? []
    : suggestions.filter((each) => matchesSearch(each, typed)).slice(0, MOST_SHOWN);
  return (
    <Stack gap="xs">
      <FormTextField {...input} autoCorrect={false} autoComplete="off" />
      {matching.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row>
            {matching.map((suggestion, index) => (
              <Deferred key={suggestion} when={index >= INITIAL_CHIP_COUNT}>
                <Chip label={suggestion} onPress={() => field.onChange(suggestion)} />
              </Deferred>
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
