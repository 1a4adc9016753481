import { Keyboard } from 'react-native';
import { create } from 'zustand';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

export const useDialogStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    // On iOS the keyboard would stay up and cover the dialog's buttons.
    Keyboard.dismiss();
    useDialogStore.getState().question?.answer(false);
    const answer = (confirmed: boolean) => {
      useDialogStore.setState({ question: null });
      resolve(confirmed);
    };
    useDialogStore.setState({ question: { ...question, answer } });
  });
