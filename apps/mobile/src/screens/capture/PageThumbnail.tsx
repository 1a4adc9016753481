import { ActivityIndicator, View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '../../components';
import {
  makeStyles,
  RADIUS,
  SHADOW,
  SPACE,
  tintOf,
  usePalette,
  type Tone,
} from '../../constants/theme';
import type { DraftPage } from '../../stores/pageDraftStore';
import { PagePhoto } from './PagePhoto';

const DISC_SIZE = 28;

const READINGS: Record<DraftPage['reading'], { label: string; tone: Tone }> = {
  waiting: { label: 'Reading', tone: 'neutral' },
  read: { label: 'Read', tone: 'green' },
  unclear: { label: 'Retake', tone: 'amber' },
  unrecognized: { label: 'Not read', tone: 'amber' },
};

type PageThumbnailProps = {
  page: DraftPage;
  number: number;
  isLast: boolean;
  locked: boolean;
  onOpen: () => void;
  onMove: (places: 1 | -1) => void;
  onRemove: () => void;
};

export const PageThumbnail = ({
  page: { photo, reading },
  number,
  isLast,
  locked,
  onOpen,
  onMove,
  onRemove,
}: PageThumbnailProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const { label, tone } = READINGS[reading];

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Page ${number}: ${label}. Crop or turn`}
        disabled={locked || !photo}
        onPress={onOpen}
        style={styles.page}
      >
        <View style={styles.page}>{photo && <PagePhoto uri={photo.uri} />}</View>
        <View style={styles.number}>
          <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
            {number}
          </AppText>
        </View>
        <View style={[styles.reading, { backgroundColor: palette[tintOf(tone)] }]}>
          {reading === 'waiting' ? (
            <ActivityIndicator aria-hidden color={palette.soft} style={styles.spinner} />
          ) : (
            <Icon name={reading === 'read' ? 'checkmark' : 'warning'} size={14} color={tone} />
          )}
          <AppText variant="label" color={tone} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.remove}>
        <IconButton
          icon="close"
          size={DISC_SIZE}
          label={`Remove page ${number}`}
          disabled={locked}
          onPress={onRemove}
        />
      </View>
      <View style={styles.arrows}>
        <IconButton
          icon="chevron-back"
          kind="bare"
          label={`Move page ${number} earlier`}
          disabled={locked || number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-forward"
          kind="bare"
          label={`Move page ${number} later`}
          disabled={locked || isLast}
          onPress={() => onMove(1)}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    boxShadow: SHADOW.mid,
  },
  page: { flex: 1, opacity: 1, backgroundColor: palette.hairline },
  number: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandFill,
  },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: 3,
  },
  spinner: { width: 14, height: 14, transform: [{ scale: 0.6 }] },
  remove: { position: 'absolute', top: 0, right: 0 },
  arrows: { flexDirection: 'row', justifyContent: 'space-between' },
}));
