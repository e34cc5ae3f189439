import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';

export interface Prompt {
  text: string;
  /** True for text from the input field, false for a chip. */
  isTyped?: boolean;
  removedConstraintId?: string;
}

export interface PromptState {
  draft: string;
  setDraft(draft: string): void;
  pendingPrompt: Prompt | null;
  error: Error | null;
  /** Does nothing while an earlier prompt is pending. */
  send(prompt: Prompt): void;
  retry(): void;
  dismissError(): void;
}

/** Sends one prompt at a time through `submit`. Typed text returns to the draft when it fails. */
export function usePrompt(submit: (prompt: Prompt) => Promise<void>): PromptState {
  const [draft, setDraft] = useState('');
  // `isPending` changes on the next render, which a double tap can precede.
  const isSendingRef = useRef(false);
  const {mutate, reset, variables, isPending, error} = useMutation({
    mutationFn: submit,
    onError: (_error, {text, isTyped}) => {
      if (isTyped) {
        setDraft(current => current || text);
      }
    },
    onSettled: () => {
      isSendingRef.current = false;
    },
  });

  function send(prompt: Prompt): void {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setDraft(current => (current.trim() === prompt.text ? '' : current));
    mutate(prompt);
  }

  return {
    draft,
    setDraft,
    pendingPrompt: isPending ? variables : null,
    error,
    send,
    retry: () => variables && send(variables),
    dismissError: () => error && reset(),
  };
}
