import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { goBack } from '@/components/shell/go-back';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { moveToServer, testServerAddress } from '@/services/server-address';
import { chooseServer, useServerOrigin } from '@/stores/server';

export default function ServerAddressScreen() {
  const current = useServerOrigin();
  const [typed, setTyped] = useState(current);
  const test = useMutation({ mutationFn: testServerAddress });
  const canChoose = chooseServer !== null;

  function choose(origin: string) {
    moveToServer(origin);
    goBack('/sign-in');
  }

  const footer =
    test.isSuccess && canChoose ? (
      <Button size="large" label="Use this server" onPress={() => choose(test.data)} />
    ) : (
      <Button
        size="large"
        label="Test connection"
        busy={test.isPending}
        onPress={() => test.mutate(typed)}
      />
    );

  return (
    <Page title="Server address" back={current ? '/sign-in' : false} footer={footer}>
      <Text color="muted">
        {canChoose
          ? 'The app works with any Home Delivery server. Enter the address that your delivery service gave you.'
          : 'In a browser, the app uses the server that it came from. The phone app asks for this address.'}
      </Text>
      <Card>
        <Field
          label="Address"
          placeholder="https://delivery.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          readOnly={!canChoose}
          error={test.error?.message}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            test.reset();
          }}
          onSubmitEditing={() => test.mutate(typed)}
        />
      </Card>
      {test.isSuccess && <Notice tone="success" title="Connected" message={test.data} />}
    </Page>
  );
}
