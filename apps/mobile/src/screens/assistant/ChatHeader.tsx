import { STATE_NAMES, type Case } from '@evenhand/api';
import { StyleSheet, View } from 'react-native';
import { IconButton, IconTile, Notice, PlainHeader } from '../../components';
import { SPACE } from '../../constants/theme';
import { askToConfirm } from '../../stores/dialogStore';
import { useProfile } from '../account/useProfile';
import { useClearThread } from './useThread';

const BANNER =
  'Legal information, not advice. The assistant is not a lawyer, and court rules vary.';

type ChatHeaderProps = { about?: Case; isTab: boolean; canClear: boolean };

export const ChatHeader = ({ about, isTab, canClear }: ChatHeaderProps) => {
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
      <View style={styles.banner}>
        <Notice icon="shield-checkmark-outline" message={BANNER} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
});
