import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useConfirmation = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

export function dismissConfirmation(): void {
  useConfirmation.getState().question?.answer(false);
}

/** Asks a yes-or-no question. A newer question answers the open one with no. */
export function confirm(question: Question): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmation.setState({ question: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
