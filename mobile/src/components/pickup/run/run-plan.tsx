import { COUNTER_MINUTES, type PickupRun, type Point } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { clockText } from '@/lib/orders/order-words';
import { LeaveBy } from '../leave-by';
import type { OrderStop } from '../pickups';
import { RunMap } from './run-map';
import { PassButton, RunStop } from './run-stop';

interface RunPlanProps {
  run: PickupRun<OrderStop>;
  first: OrderStop;
  from: Point;
  now: number;
}

export function RunPlan({ run, first, from, now }: RunPlanProps) {
  const format = useFormat();
  const { visits, later } = run;

  return (
    <>
      <Card padding="none" className="overflow-hidden">
        <RunMap from={from} stops={visits.map((visit) => visit.stop)} />
        <LeaveBy trip={run} time={clockText(run.leaveAt, first.order, format, now)} now={now} />
      </Card>
      <Card padding="rows" role="list" aria-label="Stops" className="pb-1 pt-3">
        {visits.map((visit, index) => (
          <RunStop
            key={visit.stop.order.id}
            visit={visit}
            number={index + 1}
            isLast={index === visits.length - 1}
            now={now}
          />
        ))}
      </Card>
      <Text variant="secondary" className="text-center">
        {`Times allow ${COUNTER_MINUTES} min at each counter.`}
      </Text>
      {later.length > 0 && (
        <View>
          <SectionHeader title="For a later trip" />
          <Card padding="rows">
            <Divided>
              {later.map(({ order, readyAt }) => (
                <ListRow
                  key={order.id}
                  title={order.store.name}
                  subtitle={format.dayAndTime(readyAt, order.store.timeZone)}
                  trailing={<PassButton order={order} />}
                />
              ))}
            </Divided>
          </Card>
        </View>
      )}
    </>
  );
}
