import { LIMITS } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  Column,
  IconButton,
  Row,
  ScreenFrame,
  TitleBlock,
  Touchable,
} from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';
import type { PhotoEdit, Shutter } from '../../services/capture';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../../stores/toastStore';
import { countOf } from '../../utils/words';
import { cropToFrame } from './crop';
import { pageNumbersWhere } from './draftActions';
import { FittedFrame } from './FittedFrame';
import { nameFewPages } from './nameFewPages';
import { PagePhoto } from './PagePhoto';
import { useDraft } from './useDraft';

const LETTER_PAGE = 8.5 / 11;
const AS_FRAMED: PhotoEdit = {
  quarterTurns: 0,
  cropFor: (aspect) => cropToFrame(aspect, LETTER_PAGE),
};

type PageCameraProps = {
  draftId: string;
  retakeId?: string;
  onFailure: () => void;
  onClose: () => void;
};

/** Stays open from page to page. A retake closes it after one photo. */
export const PageCamera = ({ draftId, retakeId, onFailure, onClose }: PageCameraProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Viewfinder, haptics } = useServices();
  const draft = useDraft(draftId);
  const { pages } = draft;
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [retakeNumber] = useState(() => pages.findIndex(({ id }) => id === retakeId) + 1);

  const shot = useMutation({
    mutationFn: async () => {
      const uri = await shutter.current?.takePhoto();
      if (!uri) return;
      haptics.tap();
      if (retakeId) draft.replace(retakeId, uri, AS_FRAMED);
      else draft.add([uri], AS_FRAMED);
    },
  });
  const takePhoto = () =>
    shot.mutate(undefined, { onSuccess: retakeId ? onClose : undefined, onError: showErrorToast });

  const isFull = !retakeId && pages.length >= LIMITS.scanPages;
  const title = retakeId ? `Retake page ${retakeNumber}` : `Page ${pages.length + 1}`;
  const taken = retakeId ? [] : pages;
  const unclear = pageNumbersWhere(taken, 'unclear');
  const latest = taken.findLast(({ photo }) => photo)?.photo;

  return (
    <ScreenFrame statusBarFill="night">
      <Column
        fill
        gap="lg"
        style={[
          styles.screen,
          { paddingTop: insets.top + SPACE.md, paddingBottom: insets.bottom + SPACE.xl },
        ]}
      >
        <Row gap="sm">
          <IconButton icon="close" kind="glass" label="Close the camera" onPress={onClose} />
          <TitleBlock
            variant="cardTitle"
            color="onFill"
            title={isFull ? `All ${LIMITS.scanPages} pages taken` : title}
            caption={isFull ? 'Send any more separately' : 'Frame the whole page'}
          />
          <IconButton
            icon={torch ? 'flash' : 'flash-off-outline'}
            kind="glass"
            label={`Turn the light ${torch ? 'off' : 'on'}`}
            onPress={() => setTorch(!torch)}
          />
        </Row>
        <FittedFrame aspect={LETTER_PAGE}>
          {() => (
            <View style={styles.viewfinder}>
              <Viewfinder
                ref={shutter}
                torch={torch}
                onReady={() => setIsReady(true)}
                onFailure={onFailure}
              />
            </View>
          )}
        </FittedFrame>
        <AppText
          aria-live="polite"
          variant="rowTitle"
          align="center"
          color={unclear.length > 0 ? 'gold' : 'onFillSoft'}
        >
          {unclear.length > 0
            ? `${nameFewPages(unclear)} will need a retake`
            : taken.length > 0
              ? `${countOf(taken.length, 'page')} so far`
              : 'Lay it flat, in good light'}
        </AppText>
        <Row>
          <Column fill>
            {latest && (
              <View style={styles.latest}>
                <PagePhoto uri={latest.uri} />
              </View>
            )}
          </Column>
          <Touchable
            aria-label="Take photo"
            disabled={!isReady || isFull || shot.isPending}
            onPress={takePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <Column fill align="flex-end">
            {taken.length > 0 && (
              <Button label="Done" kind="amber" disabled={shot.isPending} onPress={onClose} />
            )}
          </Column>
        </Row>
      </Column>
    </ScreenFrame>
  );
};

const useStyles = makeStyles((palette) => ({
  screen: { paddingHorizontal: SPACE.lg, backgroundColor: palette.night },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.glassOutline,
    borderRadius: RADIUS.control,
  },
  latest: {
    width: 48,
    height: 62,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.onFill,
    borderRadius: RADIUS.xs,
  },
  shutterRing: {
    width: 76,
    height: 76,
    padding: SPACE.xs,
    borderWidth: 4,
    borderColor: palette.onFill,
    borderRadius: RADIUS.pill,
  },
  shutter: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.onFill },
}));
