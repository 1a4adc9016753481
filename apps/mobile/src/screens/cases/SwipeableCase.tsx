import { useRef, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, Touchable } from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { CaseCard } from './CaseCard';
import { useDeleteCase } from './useDeleteCase';

export const SwipeableCase = ({ file, now }: { file: CaseFile; now: Date }) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const deleteCase = useDeleteCase();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const open = () => {
    // The end of a drag can also count as a press.
    if (!isSwiped) navigation.navigate('CaseDetail', { caseId: file.case.id });
  };

  const confirmDeletion = async () => {
    await deleteCase(file.case);
    swipeable.current?.close();
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isSwiped}
          disabled={!isSwiped}
          onPress={confirmDeletion}
          style={styles.action}
        >
          <Icon name="trash-outline" size={22} color="onFill" />
          <AppText variant="label" color="onFill">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      <CaseCard file={file} now={now} onPress={open} />
    </Swipeable>
  );
};

const useStyles = makeStyles((palette) => ({
  row: { overflow: 'visible' },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginLeft: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.destructiveFill,
  },
}));
