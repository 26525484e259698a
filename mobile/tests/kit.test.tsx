import { CATEGORIES } from '@home-delivery/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Dimensions, Platform, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { ThemeProvider } from '@/components/shell/theme-provider';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ListCell } from '@/components/ui/list-cell';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { chooseAppearance } from '@/stores/appearance';
import { inkOn } from '@/theme/categories';
import { palettes } from '@/theme/palette';
import { TONES } from '@/theme/tones';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));

/** The other tests run without styles. These get them as Metro compiles them for a phone. */
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
  {
    cwd: join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  },
).toString();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: false });
  chooseAppearance('light');
});

test('classes reach a pressable card on a phone, and follow the theme', () => {
  const onPress = jest.fn();
  render(
    <ThemeProvider>
      <Card onPress={onPress}>
        <Text variant="row" numeric>
          Green Basket
        </Text>
      </Card>
    </ThemeProvider>,
  );
  const card = () => screen.getByRole('button');
  expect(card()).toHaveStyle({
    backgroundColor: palettes.light.card,
    borderRadius: 20,
    padding: 16,
  });
  expect(screen.getByText('Green Basket')).toHaveStyle({
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  });

  act(() => chooseAppearance('dark'));
  expect(card()).toHaveStyle({ backgroundColor: palettes.dark.card, transform: [{ scale: 1 }] });
  fireEvent.press(card());
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a width in rem follows the phone's text size, and the phone alone enlarges the text", () => {
  const setTextScale = (fontScale: number) =>
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  render(
    <ThemeProvider>
      <View testID="title" className="min-w-[4.5rem] basis-[6rem] rounded-2xl p-4">
        <Text maxFontSizeMultiplier={1}>
          home<Text color="brandInk">delivery</Text>
        </Text>
      </View>
    </ThemeProvider>,
  );

  setTextScale(1);
  expect(screen.getByTestId('title')).toHaveStyle({
    flexBasis: 96,
    minWidth: 72,
    borderRadius: 16,
  });
  setTextScale(3);
  expect(screen.getByTestId('title')).toHaveStyle({ flexBasis: 192, minWidth: 144, padding: 16 });
  expect(screen.getByText('homedelivery')).toHaveStyle({ fontSize: 14, lineHeight: 20 });
  expect(screen.getByText('delivery').props.maxFontSizeMultiplier).toBeUndefined();
});

test('a sheet has the theme too, and its disabled button says why', () => {
  const onPress = jest.fn();
  const footer = <Button label="Send" disabledReason="You're offline" onPress={onPress} />;
  render(
    <ThemeProvider>
      <Sheet visible title="Review" footer={footer} onClose={() => {}}>
        <Field label="Comment" value="Lovely" counter={500} />
      </Sheet>
    </ThemeProvider>,
  );
  expect(screen.getByLabelText('Comment')).toHaveStyle({ color: palettes.light.ink, fontSize: 16 });
  expect(screen.getByText('6/500')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toHaveStyle({ minHeight: 44 });
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress).not.toHaveBeenCalled();
});

test.each(Object.entries(palettes))('%s text keeps a contrast of 4.5', (_, colors) => {
  const luminance = (hex: string) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
      const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return total + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  const pairs = [
    ...Object.values(TONES).flatMap(({ ink, wash }) =>
      [wash, 'card', 'page', 'brandTint'].map((ground) => [ink, ground]),
    ),
    ['brandInk', 'quiet'],
    ['trackInk', 'track'],
    ['onBrand', 'brand'],
    ...CATEGORIES.map((category) => [inkOn(category), category]),
    ['white', 'dangerFill'],
    ['brandLight', 'toast'],
  ];
  const tooFaint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map((role) => luminance(colors[role])).sort((a, b) => a - b);
    return lighter / darker < 4.5;
  });
  expect(tooFaint).toEqual([]);
});

test("a row's late layout reaches the row as it is now, and no row that has left its list", () => {
  const [before, after] = [jest.fn(), jest.fn()];
  render(<ListCell testID="row" onLayout={before} />);
  const reportLate = screen.getByTestId('row').props.onLayout;

  screen.rerender(<ListCell testID="row" onLayout={after} />);
  reportLate('while there');
  screen.unmount();
  reportLate('once gone');
  expect([before.mock.calls, after.mock.calls]).toEqual([[], [['while there']]]);
});

test("the rest of a double tap is ignored by another control, but a screen reader's press never", () => {
  const [checkOut, pay] = [jest.fn(), jest.fn()];
  render(
    <ThemeProvider>
      <Button label="Checkout" onPress={checkOut} />
      <Button label="Pay" onPress={pay} />
    </ThemeProvider>,
  );
  const press = (name: string, nativeEvent: object) =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
  const touch = (name: string, timestamp: number, pageY = 700) =>
    press(name, { pageX: 200, pageY, timestamp });

  touch('Checkout', 1000);
  touch('Checkout', 1120);
  touch('Pay', 1570, 710);
  touch('Pay', 2000);
  expect(checkOut).toHaveBeenCalledTimes(2);
  expect(pay).not.toHaveBeenCalled();

  touch('Pay', 3000);
  touch('Checkout', 3100, 650);
  press('Pay', {});
  expect(checkOut).toHaveBeenCalledTimes(3);
  expect(pay).toHaveBeenCalledTimes(2);
});
