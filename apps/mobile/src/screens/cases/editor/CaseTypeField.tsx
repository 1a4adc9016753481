import type { Case } from '@evenhand/api';
import { useState } from 'react';
import { Column, Field, OptionCard } from '../../../components';
import { CASE_TYPE_ICONS, CASE_TYPE_LABELS } from '../../../constants/cases';
import { optionsOf } from '../../../utils/options';

const NOT_FOR_EVICTIONS = 'For an eviction, choose Other: its deadlines are different.';

const CAPTIONS: Record<Case['type'], string> = {
  debt_lawsuit: 'You are being sued over a debt',
  small_claims: 'A deposit, loan, repair or damage',
  contract: 'An agreement, not yet in court',
  other: 'A collection letter, or anything else',
};

type CaseTypeFieldProps = {
  value: Case['type'] | undefined;
  onChange: (type: Case['type']) => void;
  error?: string;
};

/** Folds to the chosen type, so that the questions which follow from it come into view. */
export const CaseTypeField = ({ value: chosen, onChange, error }: CaseTypeFieldProps) => {
  const [isChanging, setChanging] = useState(false);
  const isFolded = Boolean(chosen) && !isChanging;
  const options = optionsOf(CASE_TYPE_LABELS).filter(({ value }) => !isFolded || value === chosen);

  const choose = (type: Case['type']) => {
    if (type !== chosen) onChange(type);
    setChanging(isFolded);
  };

  return (
    <Field label="Type" hint={chosen === 'other' ? undefined : NOT_FOR_EVICTIONS} error={error}>
      <Column role="radiogroup" aria-label="Type" gap="sm">
        {options.map(({ value, label }) => (
          <OptionCard
            key={value}
            icon={CASE_TYPE_ICONS[value]}
            title={label}
            caption={isFolded ? 'Tap to change' : CAPTIONS[value]}
            selected={value === chosen}
            onPress={() => choose(value)}
          />
        ))}
      </Column>
    </Field>
  );
};
