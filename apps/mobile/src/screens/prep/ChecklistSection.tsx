import type { PrepItem, PrepSection } from '@evenhand/api';
import { useState } from 'react';
import { Button, type IconName } from '../../components';
import { ChecklistItem } from './ChecklistItem';
import { EntrySheet } from './EntrySheet';
import { FoldingGroup } from './FoldingGroup';
import { usePack } from './PackProvider';

const ICONS: Record<PrepSection['key'], IconName> = {
  late: 'alert-circle-outline',
  before: 'mail-outline',
  filing: 'document-text-outline',
  copies: 'copy-outline',
  service: 'paper-plane-outline',
  deadlines: 'calendar-outline',
  evidence: 'folder-open-outline',
  hearing: 'mic-outline',
  afterwards: 'flag-outline',
};

const NEW_ITEM: Pick<PrepItem, 'entryId' | 'text'> = { entryId: null, text: '' };

export const ChecklistSection = ({ section: { key, title, items } }: { section: PrepSection }) => {
  const { pack } = usePack();
  const [edited, setEdited] = useState<typeof NEW_ITEM>();
  const doneCount = items.filter(({ done }) => done).length;
  const upNext = items.find(({ done }) => !done);
  const tone = key === 'late' ? 'red' : 'brand';

  return (
    <>
      <FoldingGroup
        icon={upNext ? ICONS[key] : 'checkmark'}
        tone={upNext ? tone : 'green'}
        title={title}
        caption={`${doneCount} of ${items.length} done`}
        startsOpen={items.some(({ id }) => id === pack.nextStep?.itemId)}
      >
        {items.map((item) => (
          <ChecklistItem
            key={item.id}
            item={item}
            isUpNext={item === upNext}
            onEdit={() => setEdited(item)}
          />
        ))}
        <Button
          label="Add my own step"
          icon="add"
          kind="text"
          onPress={() => setEdited(NEW_ITEM)}
        />
      </FoldingGroup>
      {edited && (
        <EntrySheet
          title="Your own step"
          kind="item"
          target={key}
          entryId={edited.entryId}
          text={edited.text}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};
