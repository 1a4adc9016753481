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
    useDialogStore.getState().question?.answer(false);
    const answer = (confirmed: boolean) => {
      useDialogStore.setState({ question: null });
      resolve(confirmed);
    };
    useDialogStore.setState({ question: { ...question, answer } });
  });
