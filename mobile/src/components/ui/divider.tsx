import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

export function Divider({ className }: { className?: string }) {
  return <View className={clsx('h-px bg-divider', className)} />;
}

/** Puts a divider between its children. */
export function Divided({ children }: PropsWithChildren) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}
