import {NestedHeader} from './Headers';
import {Screen, ScreenScrollView, type ScreenLayoutProps} from './Screen';

interface FormScreenProps extends Pick<
  ScreenLayoutProps,
  'actions' | 'error' | 'children'
> {
  title: string;
  subtitle?: string;
}

/** A pushed screen with a close button, scrolling cards, and `actions` above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  children,
  ...screenProps
}: FormScreenProps) {
  return (
    <Screen
      header={
        <NestedHeader title={title} subtitle={subtitle} backIcon="close" />
      }
      {...screenProps}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
