import { AppText, Button, Sheet } from '@evenhand/mobile/src/components';
import { useFakeCheckout } from './fakeBilling';

export const FakeCheckoutSheet = () => {
  const decide = useFakeCheckout((checkout) => checkout.decide);
  if (!decide) return null;

  return (
    <Sheet visible title="Test checkout" onClose={() => decide('cancel')}>
      <AppText color="soft">
        This is a development build, so no money moves. Choose how the purchase ends.
      </AppText>
      <Button label="Succeed" icon="checkmark" onPress={() => decide('succeed')} />
      <Button label="Fail" kind="destructiveTint" onPress={() => decide('fail')} />
      <Button label="Cancel" kind="text" onPress={() => decide('cancel')} />
    </Sheet>
  );
};
