import { useRef, useState } from 'react';

export interface SheetController {
  open: () => void;
  close: () => void;
  /** Closes the sheet and runs `action` once it has left the screen. */
  closeThen: (action: () => void) => void;
  /** Spread onto `Sheet`. */
  sheetProps: { isOpen: boolean; onClose: () => void; onClosed: () => void };
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);

  function close() {
    setIsOpen(false);
  }

  function closeThen(action: () => void) {
    pendingAction.current = action;
    close();
  }

  function runPendingAction() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  return {
    open: () => setIsOpen(true),
    close,
    closeThen,
    sheetProps: { isOpen, onClose: close, onClosed: runPendingAction },
  };
}
