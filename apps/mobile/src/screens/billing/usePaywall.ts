import { create } from 'zustand';
import { useAppNavigation, type PaywallReason } from '../../navigation/routes';

/** Route params must be plain data, so the action that waits for a purchase is kept here. */
export const useInterruptedAction = create<{ resume?: () => unknown }>(() => ({}));

/** Opens the Paywall. After a purchase it closes, and `resume` runs. */
export const usePaywall = () => {
  const navigation = useAppNavigation();
  return (reason: PaywallReason, resume?: () => unknown) => {
    useInterruptedAction.setState({ resume });
    navigation.navigate('Paywall', { reason });
  };
};
