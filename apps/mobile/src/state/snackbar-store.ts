import { create } from 'zustand';

interface SnackbarContent {
  readonly message: string;
  /** Adds an Undo button. */
  readonly onUndo?: () => Promise<unknown>;
}

export const useSnackbarStore = create<{ content: SnackbarContent | null }>(() => ({
  content: null,
}));

/** Shows a transient message at the bottom of the focused screen, replacing the current one. */
export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState({ content });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null });
}
