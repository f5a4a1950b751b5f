import type { Allergen } from '@api/endpoints/dishes';
import {
  Checkbox,
  ChipGroup,
  createOptions,
  FieldError,
  ListCard,
} from '@components/ui';
import { ALLERGEN_LABELS } from '../labels';

const ALLERGEN_OPTIONS = createOptions(ALLERGEN_LABELS);

interface AllergenFieldProps {
  /** An empty array declares none. Null is no answer. */
  value: Allergen[] | null;
  error: string | undefined;
  onChange(allergens: Allergen[] | null): void;
}

export function AllergenField({ value, error, onChange }: AllergenFieldProps) {
  return (
    <>
      <ChipGroup<Allergen>
        label="Contains"
        multiple
        options={ALLERGEN_OPTIONS}
        value={value ?? []}
        onChange={allergens => onChange(allergens.length ? allergens : null)}
      />
      <ListCard>
        <Checkbox
          label="None of these allergens"
          subtitle="By law, customers must be told."
          checked={value?.length === 0}
          onChange={isChecked => onChange(isChecked ? [] : null)}
        />
      </ListCard>
      <FieldError message={error} />
    </>
  );
}
