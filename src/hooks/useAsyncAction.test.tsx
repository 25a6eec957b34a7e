import { act, renderHook } from '@testing-library/react-native';
import { useAsyncAction } from './useAsyncAction';

test('runs the action once for a double tap', async () => {
  const action = jest.fn();
  const { result } = await renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('accepts another tap after a failure', async () => {
  const action = jest.fn().mockRejectedValue(new Error('failed'));
  const { result } = await renderHook(() => useAsyncAction(action));
  await act(() => result.current.run());

  await act(() => result.current.run());

  expect(action).toHaveBeenCalledTimes(2);
});
