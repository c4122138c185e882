import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;

/** True on a tablet or in landscape, where two panes fit side by side. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH || width > height;
}
