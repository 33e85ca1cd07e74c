import { useState, type ReactElement, type ReactNode } from 'react';
import { LoadedScreen } from '../../shared/navigation/Screen';
import type { Loading } from '../../shared/store/hooks';

interface LoadedEditorProps<T> {
  read: Loading<T | null>;
  /** False for a subject that has no form. */
  isEdited?(data: T): boolean;
  children(data: T, isGone: boolean): ReactNode;
}

/** A `LoadedScreen` that stays, with all that was typed, when someone takes its subject or its household away. */
export function LoadedEditor<T>({
  read,
  isEdited = () => true,
  children,
}: LoadedEditorProps<T>): ReactElement {
  const [last, setLast] = useState(read.data);
  if (read.data && read.data !== last) setLast(read.data);
  const kept = read.data === null && last && isEdited(last) ? last : undefined;
  return (
    <LoadedScreen read={{ ...read, data: kept ?? read.data }}>
      {(data) => children(data, Boolean(kept))}
    </LoadedScreen>
  );
}
