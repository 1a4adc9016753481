import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '../utils/errors';

type Toast = { message: string; failed: boolean };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

const show = (toast: Toast) => {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
};

export const showToast = (message: string) => show({ message, failed: false });

export const showFailureToast = (message: string) => show({ message, failed: true });

/** For a form whose faulty field may be scrolled out of sight. */
export const showInvalidToast = () => showFailureToast('Check the answers marked in red');

export const showErrorToast = (error: unknown) => showFailureToast(describeError(error));
