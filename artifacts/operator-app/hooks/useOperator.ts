import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { useLink } from '@/context/LinkContext';
import type { Snapshot } from '@/services/operatorLink';

/** One part of the operator's view. The caller renders again only when that part's value changes. */
export function useOperator<Part>(select: (snapshot: Snapshot) => Part): Part {
  const link = useLink();
  const last = useRef<Part>(undefined);
  return useSyncExternalStore(link.subscribe, () => {
    const part = replaceEqualDeep(last.current, select(link.snapshot));
    last.current = part;
    return part;
  });
}
