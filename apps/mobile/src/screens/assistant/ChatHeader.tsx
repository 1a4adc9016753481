import { STATE_NAMES, type Case } from '@evenhand/api';
import { AppText, Icon, IconButton, IconTile, PlainHeader, Row } from '../../components';
import { makeStyles, SPACE } from '../../constants/theme';
import { askToConfirm } from '../../stores/dialogStore';
import { useProfile } from '../account/useProfile';
import { useClearThread } from './useThread';

const BANNER =
  'Legal information, not advice. The assistant is not a lawyer, and court rules vary.';

type ChatHeaderProps = { about?: Case; isTab: boolean; canClear: boolean };

export const ChatHeader = ({ about, isTab, canClear }: ChatHeaderProps) => {
  const styles = useStyles();
  const homeState = useProfile().data?.state;
  const clearing = useClearThread(about?.id);

  const confirmClearing = async () => {
    const confirmed = await askToConfirm({
      title: 'Clear this conversation?',
      message: 'Its questions and answers are deleted for good.',
      confirmLabel: 'Clear',
      destructive: true,
    });
    if (confirmed) clearing.mutate();
  };

  return (
    <>
      <PlainHeader
        title="Assistant"
        caption={about?.title ?? `General${homeState ? ` · ${STATE_NAMES[homeState]}` : ''}`}
        onBack={isTab ? null : undefined}
        leading={<IconTile icon="sparkles" size={36} round />}
        actions={
          canClear && (
            <IconButton icon="trash-outline" label="Clear conversation" onPress={confirmClearing} />
          )
        }
      />
      <Row gap="sm" style={styles.banner}>
        <Icon name="shield-checkmark-outline" size={18} />
        <AppText variant="caption" color="brand" maxFontSizeMultiplier={1.3} style={styles.words}>
          {BANNER}
        </AppText>
      </Row>
    </>
  );
};

const useStyles = makeStyles((palette) => ({
  banner: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: palette.brandTint,
  },
  words: { flex: 1 },
}));
