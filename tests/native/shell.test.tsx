import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Alert, Linking, Modal, Platform } from 'react-native';

import { ServerAddress } from '@/components/account/ServerAddress';
import { confirm, DateTimeField, Menu, PermissionNotice } from '@/components/kit';
import { useReminders } from '@/components/notices/useReminders';
import { CrashScreen } from '@/components/shell/DeadEnds';
import { DAY, MINUTE } from '@/domain/time';
import { notifications } from '@/platform/notifications';
import { serverAddress } from '@/platform/serverAddress';
import '@/state/backgroundTask';
import { ClientProvider } from '@/state/ClientProvider';
import { useSession } from '@/state/hooks';

import { sampleLetter } from '../../tools/support/sampleMemories';
import { startPhoneWorld } from './support/phoneWorld';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => {
  const centre = { granted: false, scheduled: new Map(), shown: [], lastResponse: null };
  const status = async () => ({ granted: centre.granted, canAskAgain: true });
  return {
    centre,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: status,
    requestPermissionsAsync: jest.fn(() => ((centre.granted = true), status())),
    cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
    scheduleNotificationAsync: async (request) =>
      request.trigger
        ? centre.scheduled.set(request.identifier, request)
        : centre.shown.push(request),
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => (centre.lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

const { centre } = Notifications as any;

describe('notifications on a phone', () => {
  let world;
  beforeAll(async () => void (world = await startPhoneWorld()));
  afterAll(() => world.close());

  const daysAhead = () =>
    [...centre.scheduled.values()].map(({ content, trigger }) => [
      content.data.type,
      Math.round((trigger.date - Date.now()) / DAY),
    ]);

  test('a background turn sends the queue, shows what waits and schedules by the phone’s own clock', async () => {
    const [owner, guest] = [await world.person('Olga'), await world.person('Gus')];
    // The phone's clock is now a day slow.
    await world.setServerTime(Date.now() + DAY);
    const capsuleId = await owner.createCapsule({
      title: 'Lisbon',
      opensAt: Date.now() + 11 * DAY,
    });
    await owner.bringIn(capsuleId, guest);
    const phone = await world.signInPhone(guest);
    const [[, backgroundTurn]] = jest.mocked(defineTask).mock.calls as any;

    await backgroundTurn();
    expect(centre.shown).toEqual([]);

    centre.granted = true;
    const { memoryId } = await phone.staging.stage(sampleLetter('Hello'));
    const notes = { caption: '', placeName: '', takenDay: '2020-02-02', taggedUserIds: [] };
    await phone.queue.add({ memoryId, capsuleId, notes, isSurprise: false });
    expect(await backgroundTurn()).toBe(1);

    expect(await owner.memories(capsuleId)).toHaveLength(1);
    expect(centre.shown.map(({ content }) => content.body)).toEqual([
      'You were admitted to a capsule',
    ]);
    expect(daysAhead()).toEqual([['opened', 10]]);
    expect(JSON.stringify([centre.shown, [...centre.scheduled]])).not.toContain('Lisbon');
  });

  test('reminders are asked for with the first capsule, follow a moved day and end at sign-out', async () => {
    centre.granted = false;
    const owner = await world.person('Ada');
    const phone = await world.signInPhone(owner);
    const Reminders = () => void useReminders();
    const SignedIn = () => useSession().status === 'ready' && <Reminders />;
    render(
      <ClientProvider>
        <SignedIn />
      </ClientProvider>,
    );
    await waitFor(() => expect(daysAhead()).toEqual([]));
    expect(registerTaskAsync).toHaveBeenCalled();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    const inDays = (days) => owner.client.clock.now() + days * DAY + MINUTE;
    const capsuleId = await act<string>(() => owner.createCapsule({ opensAt: inDays(100) }));
    await act(() => owner.add(capsuleId, sampleLetter('Hello')));
    await waitFor(() =>
      expect(daysAhead()).toEqual([
        ['fading_soon', 23],
        ['fading_soon', 29],
        ['opened', 100],
      ]),
    );

    await act(() => owner.client.capsules.update(capsuleId, { opensAt: inDays(5) }));
    await waitFor(() =>
      expect(daysAhead()).toEqual([
        ['fading_soon', 4],
        ['opened', 5],
      ]),
    );

    await act(() => phone.account.signOut());
    await waitFor(() => expect(daysAhead()).toEqual([]));
    expect(unregisterTaskAsync).toHaveBeenCalled();
  });

  test('the tap that launched the app is reported once', () => {
    const data = { type: 'opened', capsuleId: '0b9f6c1e-58a3-4a57-9d0c-2f6f1f3f8a11' };
    centre.lastResponse = { notification: { request: { content: { data } } } };
    const listener = jest.fn();
    notifications.watchTaps(listener)();
    notifications.watchTaps(listener)();
    expect(listener.mock.calls).toEqual([[data]]);
  });
});

test("a day and a time are chosen with the system's pickers", () => {
  const onChange = jest.fn();
  const chosen = new Date(2040, 5, 1, 18, 30);
  render(<DateTimeField label="Opens" value={new Date(2030, 0, 1)} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Opens' }));

  if (Platform.OS === 'ios') {
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, chosen);
  } else {
    const { calls } = jest.mocked(DateTimePickerAndroid.open).mock as any;
    calls[0][0].onValueChange({}, new Date(2040, 5, 1));
    expect(calls[1][0]).toMatchObject({ mode: 'time', value: new Date(2040, 5, 1) });
    calls[1][0].onValueChange({}, chosen);
  }
  expect(onChange).toHaveBeenLastCalledWith(chosen);
});

test("a question is the system's alert, and dismissing it means no", async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const question = { title: 'Delete?', confirmLabel: 'Delete', isDanger: true };
  const answers = [confirm(question), confirm(question)];
  alert.mock.calls[0][2].find(({ style }) => style === 'destructive').onPress();
  alert.mock.calls[1][3].onDismiss();
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a menu action runs once, and on iOS only when the sheet has gone', () => {
  const onPress = jest.fn();
  render(<Menu items={[{ label: 'Share', icon: 'share', onPress }]} />);
  fireEvent.press(screen.getByRole('button', { name: 'More options' }));
  fireEvent.press(screen.getByRole('menuitem', { name: 'Share' }));
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  screen.UNSAFE_getByType(Modal).props.onDismiss();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a denied permission leads to the system's settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<PermissionNotice permission="camera" />);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('the server address is taken from a pasted link, and nonsense is refused', async () => {
  const set = jest.spyOn(serverAddress, 'set').mockImplementation(() => {});
  render(<ServerAddress />);
  fireEvent.press(screen.getByRole('button', { name: /Server/ }));
  const save = (typed) => {
    fireEvent.changeText(screen.getByLabelText('Server address'), typed);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  };
  save('not an address');
  await screen.findByText(/Enter an address like/);
  expect(set).not.toHaveBeenCalled();
  save(' https://Capsule.example.test/join#secret ');
  await waitFor(() => expect(set.mock.calls).toEqual([['https://capsule.example.test']]));
});

test('a crash offers another try, and shows nothing of the error', () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error('a private caption')} retry={retry} />);
  expect(screen.queryByText(/private caption/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalled();
});
