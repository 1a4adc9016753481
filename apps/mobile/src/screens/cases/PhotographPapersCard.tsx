import { ActionCard } from '../../components';

export const PhotographPapersCard = ({ onPress }: { onPress: () => void }) => (
  <ActionCard
    icon="camera-outline"
    title="Photograph the papers"
    caption="Been served? We fill in the case for you to check. Free."
    onPress={onPress}
  />
);
