import type { ReactNode } from 'react';
import { gridCapacity } from '../../rules/grid';
import type { Size } from '../../types/geometry';
import { lessRows } from '../ChildShell/Stage';
import { ARROW_SIZE, PageArrows } from '../Pager/PageArrows';
import { Pager } from '../Pager/Pager';
import { gapIn, ToyGrid } from './ToyGrid';

interface Props<T> {
  /** The start of its arrows' test ids. */
  name: string;
  items: readonly T[];
  area: Size;
  leastCell: number;
  /** The index of an item on the page to show. */
  showing: number;
  onShow(index: number): void;
  children(item: T, cell: number, index: number): ReactNode;
}

/** A grid of any length, a page at a time: nothing to flick, and only one page to draw. */
export function PagedGrid<T>({
  name,
  items,
  area,
  leastCell,
  showing,
  onShow,
  children,
}: Props<T>) {
  const holds = (room: Size) => gridCapacity(room, gapIn(room), leastCell);
  const paged = items.length > holds(area);
  const room = paged ? lessRows(area, ARROW_SIZE) : area;
  const perPage = Math.min(items.length, holds(room));
  const pages = {
    count: Math.ceil(items.length / perPage),
    index: Math.floor(showing / perPage),
    onTurn: (page: number) => onShow(page * perPage),
  };

  return (
    <>
      <Pager {...pages} size={room}>
        {page => (
          <ToyGrid
            items={items.slice(page * perPage, (page + 1) * perPage)}
            slots={perPage}
            area={room}
          >
            {(item, cell, index) =>
              children(item, cell, page * perPage + index)
            }
          </ToyGrid>
        )}
      </Pager>
      {paged && <PageArrows name={name} {...pages} />}
    </>
  );
}
