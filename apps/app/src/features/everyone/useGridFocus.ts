import { useId, useLayoutEffect, useState } from 'react';

/** The keyboard's place: a day of the top row while `row` is null, else a member. */
interface GridFocus {
  column: number;
  row: number | null;
}

const PAGE = 30;

function focusAfterKey({ column, row }: GridFocus, key: string): GridFocus | undefined {
  const step = { ArrowLeft: -1, ArrowRight: 1, PageUp: -PAGE, PageDown: PAGE }[key];
  const edge = { Home: -Infinity, End: Infinity }[key];
  if (key === 'ArrowDown') return { column, row: row === null ? 0 : row + 1 };
  if (key === 'ArrowUp') return { column, row: row ? row - 1 : null };
  if (step) return { column: column + step, row: null };
  if (edge) return row === null ? { column: edge, row } : { column, row: edge };
  return undefined;
}

const within = (index: number, count: number) => Math.max(0, Math.min(count - 1, index));

/** Makes the grid one tab stop: left and right go along the days, up and down along the members. */
export function useGridFocus(initialColumn: number, columns: number, rows: number) {
  const gridId = useId();
  const [moved, setMoved] = useState<GridFocus | null>(null);
  const inGrid = ({ column, row }: GridFocus) => ({
    column: within(column, columns),
    row: row === null ? null : within(row, rows),
  });
  const focus = inGrid(moved ?? { column: initialColumn, row: null });

  useLayoutEffect(() => {
    if (!moved) return;
    const id = moved.row === null ? dayId(gridId, moved.column) : memberId(gridId, moved.row);
    document.getElementById(id)?.focus();
  }, [gridId, moved]);

  function onKeyDown(event: KeyboardEvent) {
    const [, kind, index] = /(day|member)-(\d+)$/.exec((event.target as Element).id) ?? [];
    if (!kind || event.altKey || event.metaKey) return;
    const at = Number(index);
    const from = kind === 'day' ? { column: at, row: null } : { ...focus, row: at };
    const to = focusAfterKey(from, event.key);
    if (!to) return;
    event.preventDefault();
    setMoved(inGrid(to));
  }

  const keyProps: object = { onKeyDown };
  return { gridId, focus, keyProps };
}

export const dayId = (gridId: string, column: number) => `${gridId}day-${column}`;
export const memberId = (gridId: string, row: number) => `${gridId}member-${row}`;
