import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '../../../design-system';

interface SuggestionChipsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  suggestions: readonly string[];
}

/** Fills a text field with one tap. */
export function SuggestionChips<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
}: SuggestionChipsProps<Values, Output>): ReactElement | null {
  const { field } = useController({ control, name });
  return suggestions.length === 0 ? null : (
    <ChipRow>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={field.value === suggestion}
          onPress={() => field.onChange(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
