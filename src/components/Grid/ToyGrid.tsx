import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOY_SIZE } from '../../constants/sizes';
import { fitGrid } from '../../rules/grid';
import type { Size } from '../../types/geometry';
import { clamp } from '../../utils/clamp';
import { CENTRED } from '../../utils/shapes';

export const gapIn = ({ width }: Size) =>
  clamp(Math.floor((width - 200) / 13), TOY_SIZE.gap, 24);

interface Props<T> {
  items: readonly T[];
  area: Size;
  /** Lays out as if there were this many, so that a short last page matches the others. */
  slots?: number;
  children(item: T, cell: number, index: number): ReactNode;
}

/** Square cells, as large as fit, with no scrolling. */
export function ToyGrid<T>({
  items,
  area,
  slots = items.length,
  children,
}: Props<T>) {
  const gap = gapIn(area);
  const { columns, cell } = fitGrid(
    slots,
    area,
    gap,
    Math.floor(area.width * 0.66),
  );
  return (
    <View style={[CENTRED, area]}>
      <View
        style={[styles.cells, { gap, width: columns * (cell + gap) - gap + 1 }]}
      >
        {items.map((item, index) => (
          <Fragment key={index}>{children(item, cell, index)}</Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
