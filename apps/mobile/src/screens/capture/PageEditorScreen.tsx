import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, PlainHeader, Row, ScreenFrame } from '../../components';
import { SPACE } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { WHOLE_PHOTO } from '../../services/capture';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { turnCrop } from './crop';
import { CropBox } from './CropBox';
import { FittedFrame, type Size } from './FittedFrame';
import { PagePhoto } from './PagePhoto';
import { useDraft } from './useDraft';

/** A photo on its side is laid out with its sides swapped, and then turned about its middle. */
const turnedWithin = ({ width, height }: Size, quarterTurns: number) => {
  const overhang = quarterTurns % 2 === 0 ? 0 : (width - height) / 2;
  return {
    left: overhang,
    right: overhang,
    top: -overhang,
    bottom: -overhang,
    transform: [{ rotate: `${quarterTurns * 90}deg` }],
  };
};

export const PageEditorScreen = ({ route, navigation }: ScreenProps<'PageEditor'>) => {
  const { draftId, pageId } = route.params;
  const draft = useDraft(draftId);
  const [index] = useState(() => draft.pages.findIndex(({ id }) => id === pageId));
  const [page] = useState(draft.pages[index]);
  const [edit, setEdit] = useState(page?.photo);
  const isChanged = edit !== page?.photo;
  const allowLeaving = useDiscardGuard(isChanged);
  if (!page || !edit) return null;

  const { crop, quarterTurns, uncroppedAspect } = edit;
  const turn = () =>
    setEdit({
      ...edit,
      quarterTurns: (quarterTurns + 1) % 4,
      crop: turnCrop(crop),
      uncroppedAspect: 1 / uncroppedAspect,
    });
  const retake = () => {
    allowLeaving();
    navigation.replace('PageCamera', { draftId, retakeId: pageId });
  };
  const finish = () => {
    if (isChanged) draft.replace(pageId, page.original, { quarterTurns, cropFor: () => crop });
    allowLeaving();
    navigation.goBack();
  };

  return (
    <ScreenFrame
      header={
        <PlainHeader
          title={`Page ${index + 1}`}
          caption="Drag to crop"
          actions={<Button label="Retake" kind="text" size="small" onPress={retake} />}
        />
      }
      footer={
        <>
          <Row gap="sm">
            <Button fill kind="tint" icon="refresh" label="Turn" onPress={turn} />
            <Button
              fill
              kind="tint"
              icon="expand"
              label="No crop"
              onPress={() => setEdit({ ...edit, crop: WHOLE_PHOTO })}
            />
          </Row>
          <Button label="Done" onPress={finish} />
        </>
      }
    >
      <Column fill style={styles.stage}>
        <FittedFrame aspect={uncroppedAspect}>
          {(size) => (
            <>
              <View style={[styles.photo, turnedWithin(size, quarterTurns)]}>
                <PagePhoto uri={page.original} />
              </View>
              <CropBox
                crop={crop}
                size={size}
                onChange={(moved) => setEdit({ ...edit, crop: moved })}
              />
            </>
          )}
        </FittedFrame>
      </Column>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  // Wide enough to keep the handles out of the system's back gesture.
  stage: { padding: SPACE.xxl },
  photo: { position: 'absolute' },
});
