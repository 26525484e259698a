import type { ListedStore, ShoppingMode } from '@home-delivery/core';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren } from 'react';
import { TRAVEL_ICONS, travelText } from '@/components/pickup/travel';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { closingText, feeText, kindText, openingText } from '@/lib/store-texts';
import { useTravelMode } from '@/stores/travel-mode';
import { Fact } from './fact';
import { openStore } from './open-store';
import { StoreSummary } from './store-summary';

function DeliverySummary({ store }: { store: ListedStore }) {
  const format = useFormat();
  const { etaMinutes, deliveryFeeMinor } = store;
  return (
    <StoreSummary store={store} subtitle={kindText(store)}>
      <Fact icon={MapPin} text={format.distance(store.distanceKm)} />
      {etaMinutes !== null && <Fact icon={Clock} text={`${etaMinutes} min`} />}
      {deliveryFeeMinor !== null && <Fact icon={Bike} text={feeText(deliveryFeeMinor, format)} />}
    </StoreSummary>
  );
}

export function TakeawaySummary({ store, children }: PropsWithChildren<{ store: ListedStore }>) {
  const format = useFormat();
  const closes = closingText(store, format);
  return (
    <StoreSummary store={store} subtitle={joinFacts(kindText(store), closes && `Closes ${closes}`)}>
      {store.isOpen ? (
        <Tag tone="success" icon={Clock} label={`Ready in ${store.prepMinutes} min`} />
      ) : (
        <Tag tone="warning" icon={Clock} label={openingText(store, format)} />
      )}
      {!store.delivers && <Tag tone="info" label="Takeaway only" />}
      {children}
    </StoreSummary>
  );
}

export function TravelFact({ distanceKm, plain }: { distanceKm: number; plain?: boolean }) {
  const format = useFormat();
  const { mode } = useTravelMode();
  const text = joinFacts(travelText(distanceKm, mode), format.distance(distanceKm));
  return <Fact icon={plain ? undefined : TRAVEL_ICONS[mode]} text={text} />;
}

export function StoreCard({ store, mode }: { store: ListedStore; mode: ShoppingMode }) {
  return (
    <Card padding="tight" className="mb-3" onPress={() => openStore(store)}>
      {mode === 'delivery' ? (
        <DeliverySummary store={store} />
      ) : (
        <TakeawaySummary store={store}>
          <TravelFact distanceKm={store.distanceKm} />
        </TakeawaySummary>
      )}
    </Card>
  );
}
