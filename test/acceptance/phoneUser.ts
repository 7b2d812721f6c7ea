import { LAUNCH_TIME } from './checks';

const PATIENCE = { timeout: 20_000, interval: 100 };
const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

/** A person using the phone build under Jest. Launching again loads the app afresh on the same storage. */
export function phoneUser() {
  let library;
  let storage;

  // Nothing is laid out under Jest, so views that wait to be measured are told the screen's size.
  const measured = new WeakSet();
  function layOut() {
    const views = library.screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
    // Measuring one view can replace another, whose props can then no longer be read.
    const handlers = views.filter((view) => !measured.has(view)).map(({ props }) => props.onLayout);
    for (const view of views) measured.add(view);
    for (const onLayout of handlers)
      library.act(() => void onLayout({ nativeEvent: { layout: SCREEN }, persist() {} }));
  }

  async function eventually(assertion) {
    const deadline = Date.now() + PATIENCE.timeout;
    for (;;) {
      layOut();
      try {
        return await assertion();
      } catch (error) {
        if (Date.now() > deadline) throw new Error(error.message.slice(0, 1500));
      }
      await library.act(() => new Promise((resolve) => setTimeout(resolve, PATIENCE.interval)));
    }
  }

  const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
  const control = (label, testId) =>
    eventually(() => {
      const found = library.screen.queryAllByLabelText(label).find(({ props }) => !testId || props.testID === testId);
      if (!found) throw new Error(`Nothing on screen is labelled ${label}`);
      return found;
    });
  const text = (words) =>
    eventually(() => {
      const [found] = library.screen.queryAllByText(words);
      if (!found) throw new Error(`The screen does not say ${words}`);
      return found;
    });
  const contentOf = (node) => (typeof node === 'string' ? node : node.children.map(contentOf).join(''));
  const fire = (element, ...event) => library.act(async () => library.fireEvent(element, ...event));
  const press = (element) =>
    fire(element, 'press', {
      nativeEvent: {},
      currentTarget: { label: labelOf(element), isConnected: true },
      stopPropagation() {},
    });

  const idle = () => eventually(() => expect(library.screen.queryAllByRole('button', { busy: true }).length).toBe(0));

  function quit() {
    library?.cleanup();
    if (library) require('@platform/queryClient').queryClient.clear();
  }

  return {
    async launch({ world = 'sample', offline = false, inBackground = false, arrange } = {}) {
      quit();
      jest.resetModules();
      library = require('@testing-library/react-native/pure');
      const asyncStorage = require('@react-native-async-storage/async-storage');
      asyncStorage.__INTERNAL_MOCK_STORAGE__ = { ...storage?.__INTERNAL_MOCK_STORAGE__ };
      storage = asyncStorage;

      // Things are found by what a screen reader calls them.
      require('react-native').AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
      globalThis.standInQuery = `world=${world}&now=${LAUNCH_TIME}`;
      globalThis.arrangeStandIns = offline ? (standIns) => (standIns.world.faults.all = 'reset') : arrange;
      if (offline) require('expo-network').setConnection('NONE');
      if (inBackground) require('react-native').AppState.currentState = 'background';

      library.render(require('react').createElement(require('../../App').App));
      if (inBackground) return library.act(() => require('@platform/monitor').monitor.loadAndSaveUserData());
      await text(/^(Updated|Offline)/);
      await idle();
    },
    async refresh() {
      const { requests } = globalThis.standIns.world;
      const before = requests.length;
      await press(await control('Refresh'));
      await eventually(() => expect(requests.length).toBeGreaterThan(before));
      await idle();
    },
    async closeSheet() {
      await press(await control('Close'));
      await eventually(() => expect(library.screen.queryAllByTestId('event-detail').length).toBe(0));
    },
    pull: (testId) =>
      library.act(async () => library.screen.getByTestId(testId).props.refreshControl.props.onRefresh()),
    // Gestures are recognised natively, so the swipe is reported as finished.
    swipeAway: async (label) => fire(await control(label), 'swipeableOpen', 'left'),
    connect: (type) => library.act(async () => require('expo-network').setConnection(type)),
    async moveApp(state) {
      const { AppState } = require('react-native');
      AppState.currentState = state;
      const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
      await library.act(async () => listeners.forEach(([, listener]) => listener(state)));
    },
    quit,
    eventually,
    outside: async (act) => act(globalThis.standIns),
    tap: async (label, testId) => press(await control(label, testId)),
    toggle: async (name) =>
      press(await eventually(() => library.screen.getByRole('switch', { name: new RegExp(`^${name}`) }))),
    type: async (label, words) => fire(await control(label), 'changeText', words),
    see: text,
    seeNo: (words) => eventually(() => expect(library.screen.queryAllByText(words).length).toBe(0)),
    read: async (words) => contentOf(await text(words)),
    widthOf: async (testId) =>
      require('react-native').StyleSheet.flatten(library.screen.getByTestId(testId).props.style).width,
    labelsOf: async (testId) => library.screen.queryAllByTestId(testId).map(labelOf),
  };
}
