import { useEffect, useRef, useState } from 'react';

export interface Prompt<Question, Answer> {
  question: Question;
  /** The prompt stays until it is closed, so that it can show the work that follows. */
  isAnswered: boolean;
  /** Without an answer, it cancels. */
  submitAnswer: (answer?: Answer) => void;
}

/**
 * Lets a thunk wait for the user. `showPrompt` resolves undefined once the component has
 * unmounted, so the thunk always ends and deletes its temporary files.
 */
export function usePrompt<Question, Answer>(): [
  prompt: Prompt<Question, Answer> | undefined,
  showPrompt: (question: Question) => Promise<Answer | undefined>,
  closePrompt: () => void,
] {
  const [prompt, setPrompt] = useState<Prompt<Question, Answer>>();
  const isMountedRef = useRef(false);
  const cancelRef = useRef<() => void>(undefined);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      cancelRef.current?.();
    };
  }, []);

  async function showPrompt(question: Question): Promise<Answer | undefined> {
    if (!isMountedRef.current) {
      return undefined;
    }
    const answer = await new Promise<Answer | undefined>((resolve) => {
      cancelRef.current = () => resolve(undefined);
      setPrompt({ question, isAnswered: false, submitAnswer: resolve });
    });
    setPrompt((current) => current && { ...current, isAnswered: true });
    return answer;
  }

  return [prompt, showPrompt, () => setPrompt(undefined)];
}
