import type { RenderResult } from '@testing-library/react-native';

type Node = RenderResult['root'];

/** The host view that a library ends up mounting, by its native name. */
export const nativeView = ({ root }: { root: Node }, name: string): Node =>
  root.find((node: Node) => node.type === name);

export const takesTouches = (node: Node | null): boolean =>
  node === null ||
  (node.props.pointerEvents !== 'none' && takesTouches(node.parent));
