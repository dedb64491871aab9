import { createContext, type RefObject, useContext, useImperativeHandle } from 'react';

/** How a board with unsaved input has its say before Undo and Finish, which the screen owns. */
export interface BoardGuard {
  undo(proceed: () => void): void;
  finish(proceed: () => void): void;
}

export const BoardGuardContext = createContext<RefObject<BoardGuard | null> | null>(null);

export function useBoardGuard(guard: BoardGuard): void {
  useImperativeHandle(useContext(BoardGuardContext), () => guard);
}
