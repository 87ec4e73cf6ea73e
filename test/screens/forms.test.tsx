import {NavigationContainer, useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {z} from 'zod/v3';
import {
  Button,
  FormScreen,
  NumberField,
  Text,
  useDiscardGuard,
} from '../../src/components';
import {weightField} from '../../src/domain/fieldSchemas';
import {createFormResolver} from '../../src/utils/createFormResolver';
import {renderComponent} from './support/render';
import {fillField, pressButton} from './support/userActions';

const Stack = createNativeStackNavigator();

function WeightForm() {
  const {control, handleSubmit} = useForm({
    resolver: createFormResolver(z.object({weight: weightField})),
    defaultValues: {weight: ''},
  });
  return (
    <>
      <NumberField control={control} name="weight" label="Weight" />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </>
  );
}

function HomeScreen() {
  return <Text>Home</Text>;
}

function DirtyFormScreen() {
  const navigation = useNavigation();
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(true);
  return (
    <FormScreen
      title="Form"
      actions={
        <Button
          label="Save"
          onPress={() => leaveWithoutAsking(navigation.goBack)}
        />
      }>
      {discardSheet}
    </FormScreen>
  );
}

function renderDirtyForm() {
  return renderComponent(
    <NavigationContainer
      initialState={{routes: [{name: 'Home'}, {name: 'Form'}]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={DirtyFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('an ambiguous weight gets a message with both readings', async () => {
  await renderComponent(<WeightForm />);

  await fillField('Weight', '1,250');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/1250 or 1\.250/);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('a changed form screen is left after Discard', async () => {
  await renderDirtyForm();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('a saved form screen is left without a question', async () => {
  await renderDirtyForm();

  await pressButton('Save');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
