export interface Haptics {
  gentleTap(): void;
}
