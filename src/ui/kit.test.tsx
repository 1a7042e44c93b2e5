import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { setLanguage } from '@src/i18n';
import { ThemeProvider } from '@src/theme';

import {
  ActionSheet,
  ConfirmDialogHost,
  DigitInput,
  EditorShell,
  OptionSheet,
  showSnackbar,
  SnackbarHost,
  SwitchRow,
  Text,
} from '.';

type Routes = { Home: undefined; Editor: undefined };

const Stack = createNativeStackNavigator<Routes>();
const navigationRef = createNavigationContainerRef<Routes>();

function renderThemed(children: ReactNode) {
  render(
    <ThemeProvider themeName="modern" language="en" textSize="standard">
      {children}
      <ConfirmDialogHost />
      <SnackbarHost />
    </ThemeProvider>,
  );
}

function renderEditor(isDirty: boolean, onSave: () => unknown = () => {}) {
  renderThemed(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">
          {() => (
            <EditorShell title="New memo" isDirty={isDirty} onSave={onSave}>
              {null}
            </EditorShell>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

beforeAll(() => setLanguage('en'));

describe('EditorShell', () => {
  it('closes without asking when nothing changed', async () => {
    renderEditor(false);

    await pressButton('Close');

    expect(getRouteName()).toBe('Home');
  });

  it.each([
    ['Keep editing', 'Editor'],
    ['Discard', 'Home'],
  ])('with changes, "%s" leads to %s', async (answer, expectedRouteName) => {
    renderEditor(true);

    await pressButton('Close');
    await pressButton(answer);

    expect(getRouteName()).toBe(expectedRouteName);
  });

  it('lets onSave close the screen without asking', async () => {
    renderEditor(true, async () => {
      await Promise.resolve();
      navigationRef.goBack();
    });

    await pressButton('Save');

    expect(getRouteName()).toBe('Home');
  });

  it('asks again after a save that left the screen open', async () => {
    renderEditor(true);

    await pressButton('Save');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('ignores a second tap while onSave is pending', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    renderEditor(true, onSave);

    await pressButton('Save');
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledTimes(1);
  });
});

describe('sheets', () => {
  it('reports the chosen option', () => {
    const onSelect = jest.fn();
    const options = [
      { value: 'daily', label: 'Every day' },
      { value: 'weekly', label: 'Every week' },
    ];
    renderThemed(
      <OptionSheet
        isVisible
        title="Repeat"
        options={options}
        value="daily"
        onSelect={onSelect}
        onClose={() => {}}
      />,
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Every week', checked: false }));

    expect(onSelect).toHaveBeenCalledWith('weekly');
  });

  it('closes before running an action', async () => {
    const calls: string[] = [];
    const actions = [{ label: 'Reply', onPress: () => calls.push('action') }];
    renderThemed(<ActionSheet isVisible actions={actions} onClose={() => calls.push('close')} />);

    await pressButton('Reply');

    expect(calls).toEqual(['close', 'action']);
  });
});

describe('showSnackbar', () => {
  it('keeps a message that the previous action shows', async () => {
    renderThemed(null);
    const action = { label: 'Undo', onPress: () => showSnackbar({ message: 'Restored' }) };
    act(() => showSnackbar({ message: 'Deleted', action }));

    await pressButton('Undo');

    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('toggles a switch row', () => {
    const onValueChange = jest.fn();
    renderThemed(<SwitchRow title="Only me" value={false} onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Only me', checked: false }));

    expect(onValueChange).toHaveBeenCalledWith(true);
  });

  it('converts full-width digits', () => {
    const onChangeText = jest.fn();
    renderThemed(<DigitInput label="Birth year" length={4} value="" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Birth year'), '１９８４');

    expect(onChangeText).toHaveBeenCalledWith('1984');
  });
});

describe('ThemeProvider', () => {
  it('applies a nested theme to its own subtree only', () => {
    renderThemed(
      <>
        <Text variant="pageTitle">Outer</Text>
        <ThemeProvider themeName="heritage" language="zh-Hant" textSize="largest">
          <Text variant="pageTitle">Inner</Text>
        </ThemeProvider>
      </>,
    );

    expect(screen.getByText('Outer')).toHaveStyle({
      fontFamily: 'Rubik_600SemiBold',
      fontSize: 28,
    });
    expect(screen.getByText('Inner')).toHaveStyle({
      fontFamily: 'NotoSerifTC_700Bold',
      fontSize: 36,
    });
  });
});
