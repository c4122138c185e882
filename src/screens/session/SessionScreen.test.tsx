import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import {
  advanceTimers,
  createOnboardedPhone,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/calendar';
import * as QuestionBarModule from '../player/QuestionBar';

let phone;
let addBackListener;

beforeEach(async () => {
  jest.useFakeTimers();
  addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  phone = await createOnboardedPhone();
  await renderApp(phone);
  await pressControl('Full test');
  await pressControl('Start the test');
});

afterEach(() => jest.restoreAllMocks());

function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  act(() => {
    listener();
  });
}

async function submitEmptyModule() {
  await pressControl(/^Question 1 of/);
  await pressControl('Submit module');
  await pressControl('Submit anyway');
}

test('Android back warns about the clock and never returns to a submitted module', async () => {
  await submitEmptyModule();
  pressAndroidBack();
  expect(screen.getByText('The clock keeps running')).toBeOnTheScreen();
  await pressControl('Keep working');
  expect(screen.getByText('Reading Module 2')).toBeOnTheScreen();
});

test('the screen stays awake during a timed module, and not after leaving it', async () => {
  expect(phone.services.wakeLock.isEnabled).toBe(true);
  await pressControl('Leave');
  await pressControl('Leave for now');
  expect(phone.services.wakeLock.isEnabled).toBe(false);
});

test('screen-reader focus moves to a new question', async () => {
  await pressControl('Next');
  await advanceTimers(500);
  expect(phone.services.screenReader.focusedElement.props['aria-label']).toBe(
    'Question 2',
  );
});

test('screen-reader focus moves into a dialog', async () => {
  await pressControl('Leave');
  await advanceTimers(500);
  expect(phone.services.screenReader.focusedElement.props.children).toBe(
    'The clock keeps running',
  );
});

test('the 5-minute warning is announced', async () => {
  phone.clock.advanceTime(27 * MINUTE_MS);
  await advanceTimers(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '5 minutes left',
  );
});

test('the break schedules a warning a minute before it ends', async () => {
  await submitEmptyModule();
  await submitEmptyModule();
  expect(phone.services.reminders.schedule).toMatchObject([
    { id: 'break', timeMs: phone.clock.getTimeMs() + 9 * MINUTE_MS },
  ]);
});

test('starting another test offers to end the running one without a score', async () => {
  await pressControl('Leave');
  await pressControl('Leave for now');
  await pressControl('Full test');
  await pressControl('Start the test');
  await pressControl('End without a score');
  expect(phone.readStoredSessions().map(session => session.status)).toEqual([
    'abandoned',
    'inProgress',
  ]);
});

test('a double tap on Resume opens one player', async () => {
  await pressControl('Leave');
  await pressControl('Leave for now');
  const banner = screen.getByRole('button', { name: /^Resume/ });
  await act(async () => {
    fireEvent.press(banner);
    fireEvent.press(banner);
  });
  expect(
    screen.getAllByText('Question 1 of 27', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('a failed write shows an error, keeps the answer and is retried', async () => {
  phone.faults.storageMode = 'full';
  await pressControl(/^B\. /, 'radio');
  expect(screen.getByText(/^Can’t save right now/)).toBeOnTheScreen();
  phone.faults.storageMode = 'working';
  await advanceTimers(5000);
  expect(screen.queryByText(/^Can’t save right now/)).toBeNull();
  expect(
    Object.values(phone.readStoredSessions()[0].modules[0].responses),
  ).toMatchObject([{ answer: 'B' }]);
});

test('a render error shows a recovery screen from which the running test resumes', async () => {
  await pressControl(/^B\. /, 'radio');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const questionBar = jest
    .spyOn(QuestionBarModule, 'QuestionBar')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  await pressControl('Next');
  questionBar.mockRestore();
  await pressControl('Back to Home');
  await pressControl(/^Resume/);
  await pressControl('Previous question');
  expect(screen.getByRole('radio', { name: /^B\. / })).toBeChecked();
});
