import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { drawnLines, DrawnPassagesContext, type DrawnPassage } from '../html/drawnLines';
import type { DrawnRows, TextRow } from './listGeometry';

interface Props {
  row: TextRow;
  drawnRows: DrawnRows;
  children: ReactNode;
}

/** Enters `row` in `drawnRows` for as long as the list draws it. */
export function MeasuredRow({ row, drawnRows, children }: Props) {
  const view = useRef<View>(null);
  const [passages] = useState(() => new Set<DrawnPassage>());

  useLayoutEffect(() => {
    const ancestor = view.current;
    if (!ancestor) return;
    drawnRows.set(row, () => [...passages].flatMap((passage) => drawnLines(passage, ancestor)));
    return () => void drawnRows.delete(row);
  }, [row, drawnRows, passages]);

  return (
    <View ref={view} testID={`piece:${row.start}`}>
      <DrawnPassagesContext value={passages}>{children}</DrawnPassagesContext>
    </View>
  );
}
