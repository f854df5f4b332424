import { useState } from 'react'

interface Focusable {
  focus: () => void
}

export interface InputList {
  setInput: (index: number, input: Focusable | null) => void
  focusInput: (index: number) => void
}

function createInputList(): InputList {
  const inputs: (Focusable | null)[] = []
  return {
    setInput: (index, input) => void (inputs[index] = input),
    focusInput: (index) => inputs[index]?.focus(),
  }
}

/** Moves focus at once. react-hook-form's `setFocus` waits for a timer, so a fast key press would land in the previous input. */
export function useInputList(): InputList {
  const [inputList] = useState(createInputList)
  return inputList
}
