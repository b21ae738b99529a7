import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useWideLayout, useWideLayoutLock } from './use-wide-layout';

function resizeScreen(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  return act(() => Dimensions.set({ window: size, screen: size }));
}

function renderLayout(isLocked: boolean) {
  return renderHook(
    (props) => {
      useWideLayoutLock(props.isLocked);
      return useWideLayout();
    },
    { initialProps: { isLocked } },
  );
}

it.each([
  [390, 844, false],
  [844, 390, false],
  [820, 1180, true],
])('on a %i×%i screen the wide layout is %s', async (width, height, expected) => {
  const { result } = await renderLayout(false);

  await resizeScreen(width, height);

  expect(result.current).toBe(expected);
});

it('stays wide through a rotation until the lock ends', async () => {
  await resizeScreen(1133, 744);
  const { result, rerender } = await renderLayout(true);

  await resizeScreen(744, 1133);
  expect(result.current).toBe(true);

  await rerender({ isLocked: false });
  expect(result.current).toBe(false);
});
