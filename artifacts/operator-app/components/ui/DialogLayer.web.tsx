import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { DialogLayerProps } from './DialogLayer';

/** Covers its parent and nothing else. It borrows the focus, and Escape dismisses it. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const opener = document.activeElement;
    layer.current?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <div
      ref={layer}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      onKeyDownCapture={(event) => event.key === 'Escape' && onDismiss()}
      style={style}
    >
      {children}
    </div>
  );
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 100,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};
