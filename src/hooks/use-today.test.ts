import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './use-today';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:55+05:30') }));
afterEach(() => jest.useRealTimers());

it('changes at midnight in India', async () => {
  const { result } = await renderHook(useToday);

  await act(() => jest.advanceTimersByTime(5 * 60 * 1000));

  expect(result.current).toBe('2027-01-09');
});

it('changes when the app returns to the foreground on a later day', async () => {
  const { result } = await renderHook(useToday);
  jest.setSystemTime(Date.parse('2027-01-10T08:00+05:30'));

  await act(() => focusManager.onFocus());

  expect(result.current).toBe('2027-01-10');
});
