import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ignore } from '@/lib/ignore';
import { useSignedIn } from '@/stores/session';
import { WithAccount } from './signed-in';
import { loadSignedInLayouts } from './signed-in-layouts';

function LoadLayouts({ setLoaded }: { setLoaded: (isLoaded: true) => void }) {
  useEffect(() => {
    // After a failure the router tries again, and shows the error screen.
    void loadSignedInLayouts()
      .catch(ignore)
      .then(() => setLoaded(true));
  }, [setLoaded]);
  return <View className="awaiting-code flex-1" />;
}

/**
 * Holds its children back until the signed-in navigators can all mount at once. The router misses
 * one that mounts late, and then shows a wrong address and loses a step of the browser's history.
 */
export function WaitForLayouts({ children }: PropsWithChildren) {
  const [isOver, setOver] = useState(false);
  if (!useSignedIn() && !isOver) setOver(true);
  if (isOver) return children;

  return (
    <WithAccount>
      <LoadLayouts setLoaded={setOver} />
    </WithAccount>
  );
}
