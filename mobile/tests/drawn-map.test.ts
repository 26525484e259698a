import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useCamera } from '@/components/map/drawn/use-camera';
import { panned } from '@/components/map/shared/camera';

test('the map is drawn again only at rest, however far it is dragged', async () => {
  const start = { center: { lat: 60.17, lng: 24.94 }, zoom: 15 };
  const { result } = renderHook(() => useCamera({ start, onRest: () => {} }));
  const first = result.current.drawn;

  for (let step = 0; step < 5; step++) {
    act(() => result.current.steer((view) => panned(view, 200, 0), { atOnce: true }));
    expect(result.current.drawn).toBe(first);
  }
  await waitFor(() => expect(result.current.drawn.x).toBeCloseTo(panned(first, 1000, 0).x, 9));
});
