// Jest compiles a module when it is first loaded, which for the whole app takes minutes on a small machine. Setup files
// have no timeout, so the loading is done here, in a registry that is thrown away.

/** React Native loads each of these only when it is first used. */
const LAZY_EXPORTS = [
  'AccessibilityInfo',
  'ActivityIndicator',
  'Animated',
  'BackHandler',
  'Image',
  'Keyboard',
  'KeyboardAvoidingView',
  'Linking',
  'PanResponder',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Share',
  'StatusBar',
  'Switch',
  'Text',
  'TextInput',
  'View',
];

jest.isolateModules(() => {
  require('@testing-library/react-native/pure');
  require('../../index');
  for (const name of LAZY_EXPORTS) void require('react-native')[name];
});
