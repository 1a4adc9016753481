import type { Flag, Passage } from '@evenhand/api';
import { useState } from 'react';
import { Button } from '../../../components';
import { severityOf } from '../../../constants/risk';
import { SPACE } from '../../../constants/theme';
import { countOf } from '../../../utils/words';
import { placeOf } from './placeOf';
import { Quote } from './Quote';

export const Repeats = ({ flag, onRead }: { flag: Flag; onRead: (passage: Passage) => void }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={`Also in ${countOf(flag.repeats.length, 'other place')}`}
        aria-expanded={isOpen}
        kind="text"
        size="small"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
        style={{ alignSelf: 'flex-start', marginVertical: -SPACE.sm }}
      />
      {isOpen &&
        flag.repeats.map((repeat) => (
          <Quote
            key={repeat.start}
            caption={placeOf({ ...repeat, heading: null })}
            text={repeat.quote}
            tone={severityOf(flag).tone}
            onRead={() => onRead(repeat)}
          />
        ))}
    </>
  );
};
