import { useState } from 'react';
import { Row } from '../../components';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { askToConfirm } from '../../stores/dialogStore';
import { clamp } from './crop';
import { Draggable } from './Draggable';
import { PageThumbnail } from './PageThumbnail';
import type { Draft } from './useDraft';

const COLUMNS = 3;

export const PageGrid = ({ draft, locked }: { draft: Draft; locked: boolean }) => {
  const navigation = useAppNavigation();
  const [gridWidth, setGridWidth] = useState(0);
  const width = Math.floor((gridWidth - SPACE.sm * (COLUMNS - 1)) / COLUMNS);
  const height = Math.round(width * 1.3) + TOUCH_TARGET;
  const last = draft.pages.length - 1;

  const drop = (from: number, across: number, down: number) => {
    const column = clamp(
      (from % COLUMNS) + Math.round(across / (width + SPACE.sm)),
      0,
      COLUMNS - 1,
    );
    const row = Math.max(0, Math.floor(from / COLUMNS) + Math.round(down / (height + SPACE.sm)));
    const to = Math.min(last, row * COLUMNS + column);
    if (to !== from) draft.move(from, to);
  };

  const remove = async (id: string, number: number) => {
    const question = {
      title: `Remove page ${number}?`,
      message: 'It will not be read or checked.',
    };
    if (await askToConfirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      draft.remove(id);
  };

  return (
    <Row
      wrap
      gap="sm"
      onLayout={({ nativeEvent: { layout } }) => setGridWidth((known) => layout.width || known)}
    >
      {gridWidth > 0 &&
        draft.pages.map((page, index) => (
          <Draggable
            key={page.id}
            disabled={locked}
            style={{ width, height }}
            onDrop={(across, down) => drop(index, across, down)}
          >
            {(isLifted) => (
              <PageThumbnail
                page={page}
                number={index + 1}
                isLast={index === last}
                locked={locked}
                onOpen={() =>
                  !isLifted &&
                  navigation.navigate('PageEditor', { draftId: draft.id, pageId: page.id })
                }
                onMove={(places) => !isLifted && draft.move(index, index + places)}
                onRemove={() => !isLifted && remove(page.id, index + 1)}
              />
            )}
          </Draggable>
        ))}
    </Row>
  );
};
