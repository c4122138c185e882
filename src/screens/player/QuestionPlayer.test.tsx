import {
  advanceTimers,
  createOnboardedPhone,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

/** The props of each text component that React's profiler saw render. */
const mockRenders = { AppText: [], RichBlocks: [] };

function mockProfileComponent(module, name) {
  const { Profiler } = require('react');
  const Component = module[name];
  return {
    [name]: props => (
      <Profiler id={name} onRender={() => mockRenders[name].push(props)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock('../../components/AppText', () =>
  mockProfileComponent(
    jest.requireActual('../../components/AppText'),
    'AppText',
  ),
);
jest.mock('../../components/richText/RichBlocks', () =>
  mockProfileComponent(
    jest.requireActual('../../components/richText/RichBlocks'),
    'RichBlocks',
  ),
);

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createOnboardedPhone();
  await renderApp(phone);
  await pressControl('Full test');
  await pressControl('Start the test');
  await advanceTimers(1000);
  mockRenders.AppText = [];
  mockRenders.RichBlocks = [];
});

test.each([
  ['a timer tick', 1000, '31:59'],
  ['a tick that stores a checkpoint', 11_000, '31:49'],
])('%s re-renders only the timer', async (_, elapsedMs, countdown) => {
  phone.clock.advanceTime(elapsedMs);
  await advanceTimers(1000);
  expect(mockRenders.AppText.map(props => props.children).join('')).toBe(
    countdown,
  );
});

test('choosing an answer does not re-render the passage, the stem or any choice text', async () => {
  await pressControl(/^B\. /, 'radio');
  expect(mockRenders.AppText.map(props => props.children)).toContain('B');
  expect(mockRenders.RichBlocks).toEqual([]);
});
