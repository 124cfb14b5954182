import { Accuracy, watchPositionAsync } from 'expo-location';

import { type PositionListener, toPosition } from './fixes';

/** Reports positions while the app is in front, until the result is called. */
export async function watchPosition(listener: PositionListener): Promise<() => void> {
  const options = { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 5000 };
  const subscription = await watchPositionAsync(options, (fix) => listener(toPosition(fix)));
  return () => subscription.remove();
}
