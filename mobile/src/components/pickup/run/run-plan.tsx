import {
  COUNTER_MINUTES,
  type Order,
  type OrderTrip,
  type Point,
  tripOf,
} from '@home-delivery/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divided, Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { untick, useTickedOff } from '@/stores/ticked-off';
import { LeaveBy } from '../leave-by';
import { stateWords } from '../pass-words';
import type { PickupPlan } from '../use-pickup-plan';
import { RunMap } from './run-map';
import { PassButton, RunStop } from './run-stop';

interface TripProps {
  trip: OrderTrip<Order>;
  plan: PickupPlan;
}

function Stops({ trip: { stops }, plan, label }: TripProps & { label: string }) {
  return (
    <View role="list" aria-label={label} className="px-4 pb-1 pt-3">
      {stops.map((stop, index) => (
        <RunStop
          key={stop.pickups[0].order.id}
          stop={stop}
          number={index + 1}
          isLast={index === stops.length - 1}
          plan={plan}
        />
      ))}
    </View>
  );
}

function NextTrip({ trip, plan, from }: TripProps & { from: Point }) {
  return (
    <>
      <Card padding="none" className="overflow-hidden">
        <RunMap from={from} orders={trip.stops.map(({ pickups }) => pickups[0].order)} />
        <LeaveBy trip={trip} plan={plan} />
      </Card>
      <Card padding="none">
        <Stops trip={trip} plan={plan} label="Stops" />
      </Card>
      <Text variant="secondary" className="text-center">
        {`Times allow ${COUNTER_MINUTES} min at each counter.`}
      </Text>
    </>
  );
}

function Rows({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <SectionHeader title={title} />
      <Card padding="rows">
        <Divided>{children}</Divided>
      </Card>
    </View>
  );
}

/** `waiting` also holds the orders that have been ticked off. */
export function RunPlan({ plan, waiting }: { plan: PickupPlan; waiting: Order[] }) {
  const format = useFormat();
  const tickedOff = useTickedOff();
  const { orders, trips, from, now, stateOf } = plan;
  const [next, ...later] = trips;
  const unplanned = orders.filter((order) => !tripOf(order, trips));
  const ticked = waiting.filter(({ id }) => id in tickedOff);

  return (
    <>
      {next && from && <NextTrip trip={next} plan={plan} from={from} />}
      {later.map((trip, index) => (
        <View key={trip.stops[0]?.pickups[0].order.id}>
          <SectionHeader title={`Trip ${index + 2}`} />
          <Card padding="none">
            <LeaveBy compact trip={trip} plan={plan} />
            <Divider />
            <Stops trip={trip} plan={plan} label={`Trip ${index + 2}`} />
          </Card>
        </View>
      ))}
      {unplanned.length > 0 && (
        <Rows title="Not on the run">
          {unplanned.map((order) => (
            <View key={order.id} className="flex-row flex-wrap items-center gap-x-2 py-2">
              <View className="shrink grow basis-[7rem]">
                <Text variant="item">{order.store.name}</Text>
                <Text variant="secondary">
                  {stateWords(order, stateOf(order), format, now).line}
                </Text>
              </View>
              <PassButton order={order} />
            </View>
          ))}
        </Rows>
      )}
      {ticked.length > 0 && (
        <Rows title="Ticked off">
          {ticked.map(({ id, number, store }) => (
            <ListRow
              key={id}
              title={store.name}
              subtitle={`Order ${number}`}
              trailing={
                <Button
                  variant="text"
                  size="small"
                  label="Put back"
                  aria-label={`Put back ${store.name}`}
                  onPress={() => untick(id)}
                />
              }
            />
          ))}
        </Rows>
      )}
    </>
  );
}
