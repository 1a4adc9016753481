import { ActionCard } from '../../components';

export const PhotographPapersCard = ({ onPress }: { onPress: () => void }) => (
  <ActionCard
    icon="mail-open-outline"
    tone="amber"
    title="Got court papers?"
    caption="Photograph them, and we fill in the case for you to check. It is free."
    onPress={onPress}
  />
);
